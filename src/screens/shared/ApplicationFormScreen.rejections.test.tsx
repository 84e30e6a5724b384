import { screen } from '@testing-library/react-native';

import { arrangeSprayCourse, RATE_LABEL } from '../../../dev/testing/applications';
import { fillField, pressButton, pressControl } from '../../../dev/testing/interactions';
import {
  advanceTime,
  openScreen,
  renderApp,
  server,
  setOnline,
} from '../../../dev/testing/renderApp';

const UPDATE_ROUTE = 'PATCH /application-records/{id}';

async function editRecord(valuesByLabel) {
  await pressButton(/^Edit/);
  for (const [label, value] of Object.entries(valuesByLabel)) await fillField(label, value);
  await pressButton('Save changes');
}

async function reconnectWithRejection(route) {
  server.failures[route] = { status: 422, code: 'rate_exceeds_maximum' };
  await setOnline(true);
  await openScreen('PendingWrites');
  delete server.failures[route];
}

describe('a tank mix that is edited offline and then rejected', () => {
  beforeEach(async () => {
    await arrangeSprayCourse().startApplication('8');
    await setOnline(false);
    await pressButton('Save record');
    await openScreen('Tabs', { screen: 'MyLogs' });
    await pressControl('tab', 'Sprays');
    await pressButton(/Greens fungicide/);
    await editRecord({ [RATE_LABEL]: '7', Notes: 'Left nozzle dripped' });
    await reconnectWithRejection('POST /tank-mixes');
  });

  async function correctRate(rate) {
    await pressButton(/^Edit/);
    await fillField(RATE_LABEL, rate);
    await pressButton('Save record');
    await advanceTime(1000);
  }

  test('is stored with the corrected rate, not the rate of the earlier edit', async () => {
    await correctRate('6');

    expect(server.applicationRecords.records).toMatchObject([{ rate: 6, totalQty: 3 }]);
  });

  test("keeps the edit's other changes", async () => {
    await correctRate('6');

    expect(server.applicationRecords.records).toMatchObject([{ note: 'Left nozzle dripped' }]);
  });

  test('is discarded together with its edit', async () => {
    await pressButton(/^Discard/);
    await pressButton('Yes, discard it');
    await advanceTime(1000);

    expect(screen.queryByText(/Greens fungicide/)).not.toBeOnTheScreen();
  });
});

describe('a rejected edit that is corrected after a second offline edit', () => {
  beforeEach(async () => {
    const record = arrangeSprayCourse().addRecord();
    await renderApp({ role: 'crew' });
    await openScreen('ApplicationDetail', { recordId: record.id });
    await setOnline(false);
    await editRecord({ [RATE_LABEL]: '9' });
    await editRecord({ [RATE_LABEL]: '7', Notes: 'Left nozzle dripped' });
    await reconnectWithRejection(UPDATE_ROUTE);

    await editRecord({ [RATE_LABEL]: '6' });
  });

  test('is stored with the corrected rate', () => {
    expect(server.applicationRecords.records).toMatchObject([{ rate: 6, totalQty: 3 }]);
  });

  test("keeps the second edit's other changes", () => {
    expect(server.applicationRecords.records).toMatchObject([{ note: 'Left nozzle dripped' }]);
  });
});
