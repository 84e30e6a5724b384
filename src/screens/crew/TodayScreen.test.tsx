import { screen } from '@testing-library/react-native';

import { NOW, TOMORROW } from '../../../dev/testing/clock';
import { pressButton } from '../../../dev/testing/interactions';
import { addPublishedTask } from '../../../dev/testing/planEditor';
import {
  advanceTime,
  openScreen,
  renderApp,
  restartApp,
  server,
  setOnline,
} from '../../../dev/testing/renderApp';
import { navigationRef } from '../../navigation/navigationRef';

const NO_PLAN_TEXT = 'No plan published for today yet.';
const YESTERDAY_AFTERNOON = new Date('2027-06-14T19:00:00Z');

async function launchOfflineAfterYesterdaysUse() {
  jest.setSystemTime(YESTERDAY_AFTERNOON);
  await renderApp({ role: 'crew' });
  await advanceTime(2000);
  await setOnline(false);
  jest.setSystemTime(new Date(NOW));
  await restartApp();
}

test.each([
  ['2027-06-15T10:42:00Z', 'Morning, Maria'],
  ['2027-06-15T16:00:00Z', 'Afternoon, Maria'],
  ['2027-06-15T23:00:00Z', 'Evening, Maria'],
])("greets by the course's time of day at %s", async (time, expectedGreeting) => {
  jest.setSystemTime(new Date(time));

  await renderApp({ role: 'crew' });

  expect(screen.getByText(expectedGreeting)).toBeVisible();
});

test('says that no plan is published', async () => {
  await renderApp({ role: 'crew' });

  expect(await screen.findByText(NO_PLAN_TEXT)).toBeVisible();
});

test('says that the published plan has no task for the user', async () => {
  server.plans.addPlan();

  await renderApp({ role: 'crew' });

  expect(await screen.findByText('Nothing is assigned to you.')).toBeVisible();
});

test('sorts tasks by start time', async () => {
  addPublishedTask({ type: 'Mow rough', start: '10:00' });
  addPublishedTask({ type: 'Mow tees', start: '05:30' });

  await renderApp({ role: 'crew' });

  const titles = await screen.findAllByText(/^Mow /);
  expect(titles.map((title) => title.props.children)).toEqual(['Mow tees', 'Mow rough']);
});

test("shows a task's type, area, machine and notes", async () => {
  addPublishedTask({
    areaId: server.areas.addArea().id,
    machineId: server.machines.addMachine().id,
    notes: 'Skip 4.',
  });

  await renderApp({ role: 'crew' });

  expect(
    await screen.findByRole('button', { name: /Mow greens.*Green 1 · Triplex 1.*Skip 4\./ }),
  ).toBeVisible();
});

test("shows the day's notice", async () => {
  server.plans.addPlan({ notice: 'Frost delay until 7:30.' });

  await renderApp({ role: 'crew' });

  expect(await screen.findByText('Frost delay until 7:30.')).toBeVisible();
});

test('counts the finished tasks', async () => {
  addPublishedTask({ status: 'done' });
  addPublishedTask();

  await renderApp({ role: 'crew' });

  expect(await screen.findByText('1 of 2 done')).toBeVisible();
});

test.each([
  ['Pacific/Kiritimati', '2027-03-11T10:30:00Z'],
  ['Pacific/Pago_Pago', '2027-03-13T10:30:00Z'],
])('shows the plan for 12 March on 12 March in %s', async (timezone, time) => {
  server.course.record.timezone = timezone;
  jest.setSystemTime(new Date(time));
  addPublishedTask({ date: '2027-03-12' });

  await renderApp({ role: 'crew' });

  expect(await screen.findByText('Mow greens')).toBeVisible();
});

test("moves to the next day at the course's midnight", async () => {
  jest.setSystemTime(new Date('2027-06-16T03:59:50Z'));
  await renderApp({ role: 'crew' });
  addPublishedTask({ date: TOMORROW });

  await advanceTime(30_000);

  expect(await screen.findByText('Mow greens')).toBeVisible();
});

test.each([
  ['Report issue', 'IssueForm'],
  ['Log machine', 'MachineLogForm'],
  ['Log application', 'ApplicationForm'],
  ['Measure turf', 'MeasurementForm'],
])('%s opens %s', async (label, expectedName) => {
  await renderApp({ role: 'crew' });

  await pressButton(label);

  expect(navigationRef.getCurrentRoute().name).toBe(expectedName);
});

test('opens an upcoming published day', async () => {
  addPublishedTask({ date: TOMORROW, notes: 'Double cut.' });
  await renderApp({ role: 'crew' });

  await pressButton(/Tomorrow/);

  expect(await screen.findByText('Double cut.')).toBeVisible();
});

test('loads the tasks on Retry after a server error', async () => {
  addPublishedTask();
  server.failures['GET /plans'] = { status: 500, code: 'internal_error' };
  await renderApp({ role: 'crew' });
  await screen.findByText('Couldn’t load this');
  delete server.failures['GET /plans'];

  await pressButton('Retry');

  expect(await screen.findByText('Mow greens')).toBeVisible();
});

test('shows cached tasks without waiting for a response', async () => {
  addPublishedTask();
  await renderApp({ role: 'crew' });
  await screen.findByText('Mow greens');
  Object.keys(server.handlers).forEach((route) => (server.failures[route] = 'pending'));

  await restartApp();

  expect(screen.getByText('Mow greens')).toBeVisible();
});

describe('launched offline', () => {
  test("shows today's tasks as they were cached yesterday", async () => {
    addPublishedTask();

    await launchOfflineAfterYesterdaysUse();

    expect(screen.getByText('Mow greens')).toBeVisible();
  });

  test("has cached the first day of the course's week the day before", async () => {
    server.course.record.firstDayOfWeek = 2;
    addPublishedTask();

    await launchOfflineAfterYesterdaysUse();

    expect(screen.getByText('Mow greens')).toBeVisible();
  });

  test('says that it is offline when nothing is cached', async () => {
    await setOnline(false);

    await renderApp({ role: 'crew' });

    expect(await screen.findByText('You’re offline')).toBeVisible();
    expect(screen.queryByText(NO_PLAN_TEXT)).toBeNull();
  });

  test("does not conclude from yesterday's cache that there is no plan", async () => {
    await launchOfflineAfterYesterdaysUse();

    expect(screen.getByText('You’re offline')).toBeVisible();
    expect(screen.queryByText(NO_PLAN_TEXT)).toBeNull();
  });
});

describe("a manager's own day", () => {
  test("leaves out other people's tasks", async () => {
    addPublishedTask();
    server.plans.addTask({ assigneeId: server.accounts.manager.id });
    await renderApp({ role: 'manager' });

    await openScreen('MyDay');

    expect(await screen.findByText('0 of 1 done')).toBeVisible();
  });

  test('leaves out a draft', async () => {
    server.plans.addPlan({ status: 'draft' });
    server.plans.addTask({ assigneeId: server.accounts.manager.id });
    await renderApp({ role: 'manager' });

    await openScreen('MyDay');

    expect(await screen.findByText(NO_PLAN_TEXT)).toBeVisible();
  });
});
