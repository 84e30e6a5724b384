import { screen } from '@testing-library/react-native';

import { TODAY, YESTERDAY } from '../../../dev/testing/clock';
import { fillField, pickDateOrTime, pressButton } from '../../../dev/testing/interactions';
import { getMapState } from '../../../dev/testing/map';
import {
  advanceTime,
  openScreen,
  renderApp,
  server,
  setOnline,
} from '../../../dev/testing/renderApp';
import { getBoundsCenter } from '../../utils/map/geometry';

async function openIssue(role, issue = server.issues.addIssue()) {
  await renderApp({ role });
  await openScreen('IssueDetail', { issueId: issue.id });
  await advanceTime(100);
}

async function resolveIssue(note) {
  await pressButton('Resolve');
  await fillField('Note', note);
  await pressButton('Mark resolved');
}

test('lets crew resolve an issue with a note', async () => {
  await openIssue('crew');

  await resolveIssue('Head replaced');

  expect(server.listRequests('PATCH /issues/{id}')[0].body).toMatchObject({
    status: 'resolved',
    reason: 'Head replaced',
  });
});

test('shows an offline resolution in the activity', async () => {
  await openIssue('crew');
  await setOnline(false);

  await resolveIssue('Head replaced');

  expect(screen.getByText('Marked resolved')).toBeVisible();
});

test("offers crew only Resolve on someone else's issue", async () => {
  await openIssue('crew');

  const action = screen.getByRole('button', {
    name: /^(Resolve|Edit|Delete|More actions|Convert to task)$/,
  });
  expect(action).toHaveAccessibleName('Resolve');
});

test('lets a manager reopen a resolved issue', async () => {
  await openIssue('manager', server.issues.addIssue({ status: 'resolved' }));

  await pressButton('Reopen');
  await pressButton('Mark open');

  expect(server.issues.records[0].status).toBe('open');
});

test('lets a manager delete an issue', async () => {
  await openIssue('manager');

  await pressButton('More actions');
  await pressButton(/Delete/);
  await pressButton('Delete');

  expect(server.issues.records).toEqual([]);
});

test('says that an issue was deleted', async () => {
  await openIssue('crew', { id: crypto.randomUUID() });

  expect(await screen.findByText('This issue was deleted')).toBeVisible();
});

test('shows the note of an earlier event', async () => {
  const issue = server.issues.addIssue();
  server.issues.addEvent(issue.id, { kind: 'taskBlocked', note: 'Waiting for parts' });

  await openIssue('crew', issue);

  expect(await screen.findByText('Waiting for parts')).toBeVisible();
});

test('requests a photo with the session token', async () => {
  await openIssue('crew', server.issues.addIssue({ photoKeys: ['key-1'] }));

  const [image] = screen
    .getByRole('button', { name: 'Photo 1 of 1' })
    .queryAll(({ props }) => props.source);
  expect(image.props.source).toEqual([
    {
      uri: 'https://api.dewline.test/media/key-1',
      headers: { Authorization: expect.stringMatching(/^Bearer .+/) },
    },
  ]);
});

test('steps to the next photo in the viewer', async () => {
  await openIssue('crew', server.issues.addIssue({ photoKeys: ['key-1', 'key-2'] }));
  await pressButton('Photo 1 of 2');

  await pressButton('Next photo');

  expect(screen.getByRole('heading', { name: 'Photo 2 of 2' })).toBeOnTheScreen();
});

test('centres the map on the issue', async () => {
  await openIssue('crew', server.issues.addIssue({ lat: 41.328 }));

  await pressButton(/Show on map/);

  expect(getBoundsCenter(getMapState().bounds).lat).toBeCloseTo(41.328, 6);
});

test('shows an issue on the map that was resolved too long ago to be listed', async () => {
  server.handlers['GET /issues'] = () => ({ items: [], nextCursor: null });
  await openIssue('crew', server.issues.addIssue({ status: 'resolved' }));

  await pressButton(/Show on map/);

  expect(getMapState().markers).toMatchObject([{ label: 'Resolved: Leaking head' }]);
});

describe('conversion to a task', () => {
  test("sends a task for the next quarter of an hour with the issue's area and description", async () => {
    const areaId = server.areas.addArea().id;
    await openIssue('manager', server.issues.addIssue({ areaId }));

    await pressButton('Convert to task');
    await pressButton('Add to plan');

    expect(server.listRequests('POST /issues/{id}/task')[0].body).toMatchObject({
      type: 'Repair irrigation',
      notes: 'Leaking head',
      areaId,
      date: TODAY,
      start: '06:45',
      durationMin: 60,
    });
  });

  test('shows the task while offline', async () => {
    await openIssue('manager');
    await setOnline(false);

    await pressButton('Convert to task');
    await pressButton('Add to plan');

    expect(await screen.findByText('Unassigned · Today 6:45')).toBeVisible();
  });

  test('requires an assignee on a published day', async () => {
    server.plans.addPlan({ date: TODAY, status: 'published' });
    await openIssue('manager');

    await pressButton('Convert to task');
    await pressButton('Add to plan');

    expect(screen.getByText('This day is published, so choose who does it.')).toBeVisible();
  });

  test('marks an absent person in the assignee picker', async () => {
    server.absences.addAbsence({ userId: server.accounts.crew.id });
    await openIssue('manager');
    await pressButton('Convert to task');

    await pressButton(/^Assigned to/);

    expect(screen.getByRole('radio', { name: 'Maria Garcia' })).toHaveTextContent(/Absent/);
  });

  test('rejects a past day', async () => {
    await openIssue('manager');
    await pressButton('Convert to task');
    await pickDateOrTime('Day', YESTERDAY);

    await pressButton('Add to plan');

    expect(screen.getByText('Choose today or a later day.')).toBeVisible();
  });

  test('shows in the form why the conversion was rejected', async () => {
    server.failures['POST /issues/{id}/task'] = { status: 403, code: 'forbidden' };
    await openIssue('manager');
    await pressButton('Convert to task');
    await pressButton('Add to plan');

    await pressButton('Convert to task');

    expect(screen.getByText('Your role doesn’t allow this.')).toBeVisible();
  });

  test('sends a rejected conversion again with the values that were entered', async () => {
    server.failures['POST /issues/{id}/task'] = { status: 422, code: 'task_unassigned' };
    await openIssue('manager');
    await pressButton('Convert to task');
    await fillField('Task', 'Replace head');
    await pressButton('Add to plan');
    delete server.failures['POST /issues/{id}/task'];

    await pressButton('Convert to task');
    await pressButton('Add to plan');

    expect(server.listRequests('POST /issues/{id}/task')).toMatchObject([
      { body: { type: 'Replace head' } },
    ]);
  });
});
