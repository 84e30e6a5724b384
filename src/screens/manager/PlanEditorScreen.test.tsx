import { screen } from '@testing-library/react-native';

import { TODAY, TOMORROW } from '../../../dev/testing/clock';
import { fillField, pressButton, pressControl } from '../../../dev/testing/interactions';
import {
  addDraftTask,
  addPublishedTask,
  getPlanStatus,
  listPlanUpdates,
  openPlanEditor,
  shortenTask,
} from '../../../dev/testing/planEditor';
import {
  advanceTime,
  openScreen,
  restartApp,
  server,
  setOnline,
  user,
} from '../../../dev/testing/renderApp';

describe('day view', () => {
  test("totals a person's tasks against their shift", async () => {
    addDraftTask();
    addDraftTask({ type: 'Rake bunkers', start: '09:00', durationMin: 120 });

    await openPlanEditor();

    expect(await screen.findByText('4 h 30 min of 8 h')).toBeOnTheScreen();
  });

  test('shows the day chosen in the strip', async () => {
    addDraftTask({ date: TOMORROW, type: 'Mow rough' });
    await openPlanEditor();

    await pressControl('tab', 'Tomorrow · Draft');

    expect(screen.getByText('Mow rough')).toBeOnTheScreen();
  });

  test('keeps the chosen day while another tab is open', async () => {
    await openPlanEditor({ date: TODAY });
    await pressControl('tab', /^Tomorrow/);

    await user.press(screen.getByLabelText('Dashboard'));
    await user.press(screen.getByLabelText('Plan'));

    expect(screen.getByRole('tab', { name: /^Tomorrow/ })).toBeSelected();
  });

  test('returns to a day that another screen opens a second time', async () => {
    await openPlanEditor({ date: TODAY });
    await pressControl('tab', /^Tomorrow/);

    await openScreen('Tabs', { screen: 'Plan', params: { date: TODAY } });

    expect(screen.getByRole('tab', { name: /^Today/ })).toBeSelected();
  });

  test("replaces everyone's tasks when another day is chosen", async () => {
    const { crew, manager, admin } = server.accounts;
    for (const { id: assigneeId } of [crew, manager, admin]) {
      addDraftTask({ assigneeId });
      addDraftTask({ assigneeId, date: TOMORROW, type: 'Mow rough' });
    }
    await openPlanEditor();

    await pressControl('tab', /^Tomorrow/);

    expect(screen.getAllByText('Mow rough')).toHaveLength(3);
  });

  test("shows the crew's progress without a manual refresh", async () => {
    const task = addPublishedTask();
    await openPlanEditor();
    await screen.findByText('0 of 1 task done');

    task.status = 'done';
    await advanceTime(15_000);

    expect(await screen.findByText('1 of 1 task done')).toBeVisible();
  });

  test('warns on the row of a task whose machine is out of service', async () => {
    addDraftTask({ machineId: server.machines.addMachine({ outOfService: true }).id });

    await openPlanEditor();

    expect(await screen.findByText('Machine out of service')).toBeOnTheScreen();
  });

  test('filters the day to the people with a problem', async () => {
    addPublishedTask({ status: 'blocked', blockedReason: 'Flat tyre' });
    addPublishedTask({ type: 'Rake bunkers', assigneeId: server.accounts.addUser().id });
    await openPlanEditor();

    await pressControl('checkbox', 'Problems only');

    expect(screen.getByText('Flat tyre')).toBeOnTheScreen();
    expect(screen.queryByText('Rake bunkers')).toBeNull();
  });

  test("saves the day's notice", async () => {
    await openPlanEditor();

    await pressButton(/Add a notice for the crew/);
    await fillField('Notice', 'Shotgun start at 8:30');
    await pressButton('Save');

    expect(server.plans.findPlan('day', TODAY).notice).toBe('Shotgun start at 8:30');
  });
});

describe('publishing', () => {
  test('publishes a draft in one tap', async () => {
    addDraftTask();
    await openPlanEditor();

    await pressButton('Publish');

    expect(getPlanStatus()).toBe('published');
  });

  test('does not publish a plan with an unassigned task', async () => {
    addDraftTask({ assigneeId: null });
    await openPlanEditor();

    await pressButton('Publish');

    expect(screen.getByText('1 task needs a person before you publish.')).toBeOnTheScreen();
    expect(getPlanStatus()).toBe('draft');
  });

  test('publishes a plan with warnings only after confirmation', async () => {
    addDraftTask();
    addDraftTask({ type: 'Rake bunkers' });
    await openPlanEditor();
    await pressButton('Publish');
    expect(getPlanStatus()).toBe('draft');

    await pressButton('Publish anyway');

    expect(getPlanStatus()).toBe('published');
  });

  test('does not ask again about the warnings of unchanged tasks', async () => {
    addPublishedTask({ machineId: server.machines.addMachine({ outOfService: true }).id });
    addPublishedTask({ type: 'Rake bunkers', start: '09:00' });
    await openPlanEditor();
    await shortenTask(/Rake bunkers/);

    await pressButton('Publish changes');

    expect(listPlanUpdates()).toHaveLength(1);
  });

  test('says that the crew has not been told when publishing offline', async () => {
    addDraftTask();
    await openPlanEditor();
    await screen.findByText('Mow greens');
    await setOnline(false);

    await pressButton('Publish');

    expect(screen.getByText(/The crew is told once you have signal/)).toBeOnTheScreen();
  });
});

describe('editing a published plan', () => {
  beforeEach(async () => {
    addPublishedTask({ id: 'mowing' });
    addPublishedTask({ id: 'raking', type: 'Rake bunkers', start: '09:00' });
    await openPlanEditor();
    await shortenTask(/Mow greens/);
  });

  test('sends nothing until the changes are published', () => {
    expect(listPlanUpdates()).toEqual([]);
  });

  test('publishes several edits as one update of the changed fields', async () => {
    await shortenTask(/Rake bunkers/);

    await pressButton('Publish changes');

    expect(listPlanUpdates()).toEqual([
      {
        upsertTasks: [
          { id: 'mowing', durationMin: 135 },
          { id: 'raking', durationMin: 135 },
        ],
        removeTaskIds: [],
      },
    ]);
  });

  test('keeps staged edits through a restart', async () => {
    await restartApp();
    await openScreen('Tabs', { screen: 'Plan' });

    expect(await screen.findByText('1 unpublished change')).toBeVisible();
  });

  test('points at staged edits from another week', async () => {
    await pressButton('Next week');

    expect(screen.getByText('Today · 1 unpublished change')).toBeVisible();
  });

  test('restores the published plan on discard', async () => {
    await pressButton('Discard');
    await pressButton('Discard changes');

    expect(screen.getByText('5 h of 8 h')).toBeOnTheScreen();
  });
});

describe('week view', () => {
  test('shows planned against available hours, less absences', async () => {
    addDraftTask();
    server.absences.addAbsence({
      userId: server.accounts.crew.id,
      startDate: TOMORROW,
      endDate: TOMORROW,
    });

    await openPlanEditor({ scope: 'week' });

    expect(await screen.findByText('2.5 of 48 h planned')).toBeVisible();
  });

  test("shows each day's rain", async () => {
    server.weather.addDay({ date: TOMORROW, precipMm: 14 });

    await openPlanEditor({ scope: 'week' });

    expect(await screen.findByText('14 mm')).toBeVisible();
  });

  test('publishes every draft day with one request', async () => {
    addDraftTask();
    addDraftTask({ date: TOMORROW });
    await openPlanEditor({ scope: 'week' });

    await pressButton('Publish week');

    expect([getPlanStatus(), getPlanStatus(TOMORROW)]).toEqual(['published', 'published']);
    expect(server.listRequests('POST /plans/{id}/publish')).toHaveLength(1);
  });

  test('opens the day of an unassigned task instead of publishing', async () => {
    addDraftTask({ date: TOMORROW, assigneeId: null });
    await openPlanEditor({ scope: 'week' });

    await pressButton('Publish week');

    expect(screen.getByText('Unassigned')).toBeVisible();
  });
});
