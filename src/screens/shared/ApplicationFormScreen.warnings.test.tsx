import { screen } from '@testing-library/react-native';

import { arrangeSprayCourse, listSentBodies, TOTAL_LABEL } from '../../../dev/testing/applications';
import { YESTERDAY } from '../../../dev/testing/clock';
import { fillField, pressButton, pressControl } from '../../../dev/testing/interactions';
import { server } from '../../../dev/testing/renderApp';

let course;
beforeEach(() => {
  course = arrangeSprayCourse();
});

describe.each([
  {
    warning: 'highWind',
    title: 'Wind is above 20 km/h',
    certNo: 'C3-881204',
    wind: '23',
    total: '4',
  },
  {
    warning: 'missingCertificate',
    title: 'No spray certificate number',
    certNo: null,
    wind: '8',
    total: '4',
  },
  {
    warning: 'totalAboveMaximum',
    title: 'Total is more than the maximum rate allows',
    certNo: 'C3-881204',
    wind: '8',
    total: '5.3',
  },
])('$warning', ({ warning, title, certNo, wind, total }) => {
  beforeEach(async () => {
    server.accounts.crew.sprayCertNo = certNo;
    await course.startApplication('8');
    await fillField('Wind', wind);
    await fillField(TOTAL_LABEL, total);
  });

  test('prevents saving until it is acknowledged', async () => {
    await pressButton('Save record');

    expect(screen.getByText('Tick this before you save.')).toBeVisible();
    expect(listSentBodies('POST /tank-mixes')).toEqual([]);
  });

  test('is stored with the record once acknowledged', async () => {
    await pressControl('checkbox', title);
    await pressButton('Save record');

    expect(listSentBodies('POST /tank-mixes')).toMatchObject([{ acknowledgedWarnings: [warning] }]);
  });
});

test('drops an acknowledgement whose cause was corrected', async () => {
  await course.startApplication('8');
  await fillField('Wind', '23');
  await pressControl('checkbox', 'Wind is above 20 km/h');

  await fillField('Wind', '13');
  await pressButton('Save record');

  expect(listSentBodies('POST /tank-mixes')).toMatchObject([{ acknowledgedWarnings: [] }]);
});

describe.each([
  {
    warning: 'expiredCertificate',
    expectedTitle: 'The spray certificate has expired',
    arrangeCause: () => Object.assign(server.accounts.crew, { sprayCertExpiry: YESTERDAY }),
  },
  {
    warning: 'repeatedResistanceGroup',
    expectedTitle: /^Same resistance group/,
    arrangeCause: () =>
      server.applicationRecords.addFungicideStatus({
        memberAreaIds: [course.firstGreen.id],
        resistanceGroups: ['11'],
      }),
  },
])('$warning', ({ expectedTitle, arrangeCause }) => {
  beforeEach(async () => {
    arrangeCause();
    await course.startApplication('8');
  });

  test('is shown', () => {
    expect(screen.getByText(expectedTitle)).toBeVisible();
  });

  test('does not prevent saving', async () => {
    await pressButton('Save record');

    expect(listSentBodies('POST /tank-mixes')).toHaveLength(1);
  });
});
