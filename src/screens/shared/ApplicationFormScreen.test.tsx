import { screen } from '@testing-library/react-native';

import {
  arrangeSprayCourse,
  listSentBodies,
  RATE_LABEL,
  TOTAL_LABEL,
} from '../../../dev/testing/applications';
import { TOMORROW, YESTERDAY } from '../../../dev/testing/clock';
import {
  chooseOption,
  fillField,
  openPicker,
  pickDateOrTime,
  pressButton,
  pressControl,
} from '../../../dev/testing/interactions';
import {
  advanceTime,
  openScreen,
  renderApp,
  restartApp,
  server,
  setOnline,
} from '../../../dev/testing/renderApp';

let course;
beforeEach(() => {
  course = arrangeSprayCourse();
});

async function saveApplication() {
  await pressButton('Save record');
  return listSentBodies('POST /tank-mixes');
}

describe('rate and total', () => {
  test('calculates 0.75 L for "1,5" L/ha on 5,000 m²', async () => {
    await course.startApplication('1,5');

    expect(screen.getByLabelText(TOTAL_LABEL)).toHaveDisplayValue('0.75');
  });

  test('recalculates the total for a smaller treated area', async () => {
    await course.startApplication('8');

    await fillField('Area treated', '1000');

    expect(screen.getByLabelText(TOTAL_LABEL)).toHaveDisplayValue('0.8');
  });

  test('saves an edited total', async () => {
    await course.startApplication('8');

    await fillField(TOTAL_LABEL, '4.2');

    expect(await saveApplication()).toMatchObject([{ products: [{ rate: 8, totalQty: 4.2 }] }]);
  });

  test('blocks a rate above the maximum', async () => {
    await course.startApplication('12');

    expect(screen.getByText('Rate is above the 10 L/ha maximum.')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Save record' })).toBeDisabled();
  });

  test('blocks 3.2 fl oz per 1,000 ft² against a 10 L/ha maximum while offline', async () => {
    await course.startApplication('3.2');
    await setOnline(false);

    await chooseOption('Rate unit, Greens fungicide', 'fl oz/1000 ft²');

    expect(screen.getByText('Rate is above the 3.14 fl oz/1000 ft² maximum.')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Save record' })).toBeDisabled();
  });

  test('shows the amount for each full tank and for the part tank', async () => {
    await course.startApplication('8');

    await fillField('Water rate', '500');
    await fillField('Tank size', '100');

    expect(screen.getByText('Each of 2 full tanks')).toBeVisible();
    expect(screen.getByText('1.6 L')).toBeVisible();
    expect(screen.getByText('800 mL')).toBeVisible();
  });

  test('stores the values of a US course in metric units', async () => {
    server.course.record.units = 'us';
    await course.startApplication('2');

    await fillField('Wind', '10');
    await fillField('Air', '68');
    await fillField('Water volume', '100');

    expect(await saveApplication()).toMatchObject([
      {
        windKph: expect.closeTo(16.09),
        tempC: expect.closeTo(20),
        waterL: expect.closeTo(378.54),
        products: [{ rate: 2, rateUnit: 'floz/1000ft2', totalQty: expect.closeTo(3.183) }],
      },
    ]);
  });
});

describe('validation', () => {
  test('requires a product', async () => {
    await renderApp({ role: 'crew' });
    await openScreen('ApplicationForm');

    await pressButton('Save record');

    expect(screen.getByText('Add the product that you applied.')).toBeVisible();
  });

  test.each([
    ['5,000', 'Type 5000 for thousands, or 5,0000 for decimals.'],
    ['5.000', 'Type 5000 for thousands, or 5.0000 for decimals.'],
  ])('rejects the ambiguous area "%s"', async (text, expectedMessage) => {
    await course.startApplication('8');

    await fillField('Area treated', text);

    expect(await saveApplication()).toEqual([]);
    expect(screen.getByText(expectedMessage)).toBeVisible();
  });

  test('rejects a group together with one of its members', async () => {
    await course.startApplication('8');
    await openPicker('Areas');
    await pressControl('checkbox', 'Green 1');
    await pressButton('Done');

    expect(await saveApplication()).toEqual([]);
    expect(screen.getByText(/Two of these overlap/)).toBeVisible();
  });

  test('rejects an end shortly before the start', async () => {
    await course.startApplication('8');
    await pickDateOrTime('End', '05:00');

    expect(await saveApplication()).toEqual([]);
    expect(screen.getByText('The end is before the start.')).toBeVisible();
  });

  test('ends work that passes midnight on the next day', async () => {
    await course.startApplication('8');
    await pickDateOrTime('Date', YESTERDAY);
    await pickDateOrTime('Start', '23:00');
    await pickDateOrTime('End', '00:30');

    expect(await saveApplication()).toMatchObject([
      { startAt: '2027-06-15T03:00:00.000Z', endAt: '2027-06-15T04:30:00.000Z' },
    ]);
  });

  test('rejects a future date', async () => {
    await course.startApplication('8');
    await pickDateOrTime('Date', TOMORROW);

    expect(await saveApplication()).toEqual([]);
    expect(screen.getByText('Choose today or an earlier day.')).toBeVisible();
  });
});

describe('saving', () => {
  test('restores the draft after a restart', async () => {
    await course.startApplication('7.5');

    await restartApp();
    await openScreen('ApplicationForm');

    expect(await screen.findByLabelText(RATE_LABEL)).toHaveDisplayValue('7.5');
  });

  test('stores a tank mix once although its responses were lost', async () => {
    await course.startApplication('8');
    server.failures['POST /tank-mixes'] = 'lostResponse';

    await pressButton('Save record');
    await advanceTime(30_000);

    expect(server.applicationRecords.records).toHaveLength(1);
  });

  test('says on Today that the crew has not been warned while the record is unsent', async () => {
    await course.startApplication('8');
    await setOnline(false);

    await pressButton('Save record');

    expect(await screen.findByText('Keep off All greens until 10:42')).toBeVisible();
    expect(screen.getByText(/^The crew hasn’t been warned yet/)).toBeVisible();
  });

  test('removes the unwarned-crew notice once the record has synced', async () => {
    await course.startApplication('8');
    await setOnline(false);
    await pressButton('Save record');
    await screen.findByText(/^The crew hasn’t been warned yet/);

    await setOnline(true);
    await advanceTime(1000);

    expect(screen.queryByText(/^The crew hasn’t been warned yet/)).toBeNull();
  });
});

describe('a tank mix rejected after its product’s maximum was lowered', () => {
  beforeEach(async () => {
    await course.startApplication('8');
    course.fungicide.maxRatePerHa = 6;
    server.failures['POST /tank-mixes'] = { status: 422, code: 'rate_exceeds_maximum' };
    await pressButton('Save record');
    delete server.failures['POST /tank-mixes'];
    await openScreen('PendingWrites');
    await pressButton(/^Edit/);
  });

  test('shows the new maximum', async () => {
    expect(await screen.findByText('Rate is above the 6 L/ha maximum.')).toBeVisible();
  });

  test('is sent again once corrected', async () => {
    await fillField(RATE_LABEL, '6');

    expect(await saveApplication()).toMatchObject([{ products: [{ rate: 6, totalQty: 3 }] }]);
  });
});

test('tells crew whom to ask when the course has no products', async () => {
  server.products.records.length = 0;
  await renderApp({ role: 'crew' });

  await openScreen('ApplicationForm');

  expect(await screen.findByText(/Ask your administrator to add them/)).toBeVisible();
});
