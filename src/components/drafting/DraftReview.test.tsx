import { screen } from '@testing-library/react-native';

import { TODAY, TOMORROW, YESTERDAY } from '../../../dev/testing/clock';
import { fillField, pressButton, pressControl } from '../../../dev/testing/interactions';
import {
  addDraftTask,
  addPublishedTask,
  listPlanUpdates,
  openPlanEditor,
} from '../../../dev/testing/planEditor';
import { adapters, server, setOnline } from '../../../dev/testing/renderApp';

function addSuggestion(fields) {
  return server.drafts.addSuggestion({ assigneeId: server.accounts.crew.id, ...fields });
}

async function requestDraft(params) {
  await openPlanEditor(params);
  await pressButton('Draft with AI');
}

test('shows a suggestion with its reason', async () => {
  addSuggestion({ reason: '23 mm of rain is due Thursday.' });

  await requestDraft();

  expect(screen.getByText('23 mm of rain is due Thursday.')).toBeOnTheScreen();
});

test('saves an accepted suggestion and not a discarded one', async () => {
  addSuggestion({ type: 'Mow tees' });
  addSuggestion({ type: 'Mow rough' });
  await requestDraft();

  await pressButton('Discard');
  await pressButton('Accept');

  expect(server.plans.listTasks()).toMatchObject([{ type: 'Mow rough', aiSuggested: true }]);
});

test('accepts a suggestion chosen from the full list', async () => {
  addSuggestion({ type: 'Mow tees' });
  addSuggestion({ type: 'Mow rough' });
  await requestDraft();

  await pressButton('Show all 2');
  await pressControl('radio', '6:00 Mow rough');
  await pressButton('Accept');

  expect(server.plans.listTasks()).toMatchObject([{ type: 'Mow rough' }]);
});

test("accepts all of a week's suggestions into their own days", async () => {
  addSuggestion();
  addSuggestion({ date: TOMORROW });
  await requestDraft({ scope: 'week' });

  await pressButton('Accept all');

  expect([TODAY, TOMORROW].map((date) => server.plans.listTasks(date).length)).toEqual([1, 1]);
});

test('does not duplicate a job that was copied into the plan after drafting', async () => {
  addPublishedTask({ date: YESTERDAY, type: 'Mow tees' });
  addSuggestion({ type: 'Mow tees' });
  addSuggestion({ type: 'Mow rough', start: '09:00' });
  await requestDraft();
  await pressButton('Copy a day');
  await pressButton('Copy 1 task');

  await pressButton('Accept all');

  expect(server.plans.listTasks(TODAY)).toMatchObject([
    { type: 'Mow tees' },
    { type: 'Mow rough' },
  ]);
});

test('keeps a suggestion that the server made beside a planned task of the same job', async () => {
  addDraftTask({ type: 'Service machine' });
  addSuggestion({ type: 'Service machine' });

  await requestDraft();

  expect(screen.getByText('Suggested · 1 of 1')).toBeVisible();
});

describe('editing a suggestion', () => {
  beforeEach(async () => {
    addSuggestion({ issueId: 'leak' });
    addSuggestion({ type: 'Mow rough' });
    await requestDraft();
    await pressButton('Edit');
    await pressControl('radio', '3 h');
    await pressButton('Save and accept');
  });

  test('keeps aiSuggested', () => {
    expect(server.plans.listTasks()).toMatchObject([{ durationMin: 180, aiSuggested: true }]);
  });

  test('keeps the link to its issue', () => {
    expect(listPlanUpdates()).toMatchObject([{ upsertTasks: [{ issueId: 'leak' }] }]);
  });

  test('moves on to the next suggestion', () => {
    expect(screen.getByText('Suggested · 2 of 2')).toBeVisible();
  });
});

test('stages a suggestion accepted into a published plan', async () => {
  server.plans.addPlan();
  addSuggestion();
  await requestDraft();

  await pressButton('Accept');

  expect(screen.getByText('1 unpublished change')).toBeVisible();
  expect(listPlanUpdates()).toEqual([]);
});

test('lists work that does not fit with its cause', async () => {
  server.drafts.record.unscheduled.push({
    date: TODAY,
    type: 'Mow rough',
    areaId: null,
    cause: 'noMachine',
  });
  await requestDraft();

  await pressButton(/1 task doesn’t fit/);

  expect(screen.getByText('No machine free')).toBeOnTheScreen();
});

test('allows the draft request 30 seconds', async () => {
  const httpAdapter = jest.spyOn(adapters.apiConnection, 'httpAdapter');

  await requestDraft();

  expect(httpAdapter).toHaveBeenCalledWith(
    expect.objectContaining({ url: '/ai/draft', timeout: 30_000 }),
  );
});

test('shows an error and no suggestions after a timeout', async () => {
  addSuggestion();
  await requestDraft();
  server.failures['POST /ai/draft'] = 'timeout';

  await pressButton('Draft with AI');

  expect(screen.getByText('That took too long. Try again.')).toBeOnTheScreen();
  expect(screen.queryByText('Accept all')).toBeNull();
});

test('says that drafting needs a connection', async () => {
  await openPlanEditor();
  await screen.findByText('Nothing planned yet');
  await setOnline(false);

  await pressButton('Draft with AI');

  expect(screen.getByText('Offline – try again when connected.')).toBeOnTheScreen();
});

test('offers no instructions without a language model', async () => {
  await requestDraft();

  expect(screen.queryByText(/Add instructions/)).toBeNull();
});

describe('with a language model', () => {
  beforeEach(async () => {
    server.drafts.capabilities.acceptsInstructions = true;
    await requestDraft();
    await pressButton(/Add instructions/);
    await fillField('Instructions', 'Club championship on Saturday');
    await pressButton('Suggest tasks');
  });

  test('sends the instructions', () => {
    expect(server.listRequests('POST /ai/draft').at(-1).body.instructions).toBe(
      'Club championship on Saturday',
    );
  });

  test('keeps the instructions after a failed request', async () => {
    server.failures['POST /ai/draft'] = 'timeout';
    await pressButton('Draft with AI');

    await pressButton(/Change your instructions/);

    expect(screen.getByLabelText('Instructions')).toHaveDisplayValue(
      'Club championship on Saturday',
    );
  });

  test("does not send one day's instructions for another day", async () => {
    await pressControl('tab', /^Tomorrow/);

    await pressButton('Draft with AI');

    expect(server.listRequests('POST /ai/draft').at(-1).body.instructions).toBeNull();
  });

  test('says when the instructions were not applied', () => {
    expect(screen.getByText('Your instructions weren’t applied')).toBeVisible();
  });
});
