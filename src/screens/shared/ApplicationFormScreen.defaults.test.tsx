import { screen } from '@testing-library/react-native';

import { arrangeSprayCourse, listSentBodies, RATE_LABEL } from '../../../dev/testing/applications';
import { YESTERDAY } from '../../../dev/testing/clock';
import {
  chooseOption,
  pickDateOrTime,
  pressButton,
  pressControl,
} from '../../../dev/testing/interactions';
import { openScreen, renderApp, server, setOnline } from '../../../dev/testing/renderApp';

let course;
beforeEach(() => {
  course = arrangeSprayCourse();
});

function addEarlierTank() {
  return server.applicationRecords.addTankMix({
    areaIds: [course.allGreens.id],
    products: [
      {
        productId: course.fungicide.id,
        productName: 'Greens fungicide',
        rate: 6,
        rateUnit: 'L/ha',
        target: 'Dollar spot',
      },
    ],
    startAt: '2027-06-01T09:00:00Z',
    endAt: '2027-06-01T09:45:00Z',
    areaTreatedM2: 5000,
    waterL: 200,
    tankSizeL: 750,
  });
}

async function openForm(params) {
  await renderApp({ role: 'crew' });
  await openScreen('ApplicationForm', params);
}

describe('weather', () => {
  test('is filled from the forecast, whose time is shown', async () => {
    await openForm();

    expect(await screen.findByText('From the 6:00 forecast')).toBeVisible();
    expect(screen.getByLabelText('Wind')).toHaveDisplayValue('8');
    expect(screen.getByLabelText('Air')).toHaveDisplayValue('16');
  });

  test('stays empty when the forecast is more than 12 h old', async () => {
    server.weather.record.fetchedAt = '2027-06-14T22:00:00Z';

    await openForm();

    expect(await screen.findByLabelText('Wind')).toHaveDisplayValue('');
  });

  test('shows a warning when the work was on another day', async () => {
    await openForm();

    await pickDateOrTime('Date', YESTERDAY);

    expect(screen.getByText(/This forecast is for another time/)).toBeVisible();
  });
});

describe('register fields', () => {
  test('are saved with their defaults', async () => {
    await course.startApplication('8');

    await pressButton('Save record');

    expect(listSentBodies('POST /tank-mixes')).toMatchObject([
      {
        method: 'boomSprayer',
        siteType: 'turf',
        eppoCode: '3AMGC',
        products: [{ target: 'Disease control' }],
      },
    ]);
  });

  test('take a supervising certificate holder', async () => {
    const { id, name } = server.accounts.manager;
    server.applicationRecords.certificateHolders.push({ id, name });
    await course.startApplication('8');

    await pressButton('For the register');
    await chooseOption('Supervised by', name);
    await pressButton('Save record');

    expect(listSentBodies('POST /tank-mixes')).toMatchObject([{ supervisorId: id }]);
  });
});

describe('Repeat', () => {
  test('copies the mix, and ends it now', async () => {
    addEarlierTank();
    await openForm();

    await pressButton(/Greens fungicide/);
    await pressButton('Save record');

    expect(listSentBodies('POST /tank-mixes')).toMatchObject([
      {
        areaIds: [course.allGreens.id],
        products: [{ rate: 6, totalQty: 3, target: 'Dollar spot' }],
        waterL: 200,
        tankSizeL: 750,
        startAt: '2027-06-15T09:57:00.000Z',
        endAt: '2027-06-15T10:42:00.000Z',
      },
    ]);
  });

  test('keeps the area, machine and start time of the task', async () => {
    addEarlierTank();
    const task = { taskId: crypto.randomUUID(), machineId: server.machines.addMachine().id };
    await openForm({ ...task, areaId: course.firstGreen.id, startedAt: '2027-06-15T09:10:00Z' });

    await pressButton(/Greens fungicide/);
    await pressButton('Save record');

    expect(listSentBodies('POST /tank-mixes')).toMatchObject([
      { ...task, areaIds: [course.firstGreen.id], waterL: 80, startAt: '2027-06-15T09:10:00.000Z' },
    ]);
  });

  test('starts from a record', async () => {
    const record = course.addRecord({ tankMixId: addEarlierTank().id });
    await renderApp({ role: 'crew' });
    await openScreen('ApplicationDetail', { recordId: record.id });

    await pressButton('Repeat');

    expect(await screen.findByLabelText(RATE_LABEL)).toHaveDisplayValue('6');
  });

  test('offers a mix that has not synced', async () => {
    await course.startApplication('7');
    await setOnline(false);
    await pressButton('Save record');

    await openScreen('ApplicationForm');
    await pressButton(/Greens fungicide/);

    expect(screen.getByLabelText(RATE_LABEL)).toHaveDisplayValue('7');
  });
});

test('a product starts with the rate of its latest use', async () => {
  addEarlierTank();
  await openForm();

  await pressButton('Add a product');
  await pressControl('radio', 'Greens fungicide');

  expect(screen.getByLabelText(RATE_LABEL)).toHaveDisplayValue('6');
});
