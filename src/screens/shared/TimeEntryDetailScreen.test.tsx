import { screen } from '@testing-library/react-native';

import { fillField, pressButton } from '../../../dev/testing/interactions';
import { openScreen, renderApp, server } from '../../../dev/testing/renderApp';
import { i18n } from '../../i18n';

async function openEntry(fields = {}, role = 'manager') {
  const entry = server.timeEntries.addTimeEntry(fields);
  await renderApp({ role });
  await openScreen('TimeEntryDetail', { entryId: entry.id });
  await screen.findByText('Time worked');
  return entry;
}

test.each([
  [0, 'On the course'],
  [350, '350 m from the course'],
  [2000, '2 km from the course'],
  [null, 'The course had no boundary yet'],
])('describes a boundaryDistanceM of %s', async (boundaryDistanceM, expectedText) => {
  await openEntry({ boundaryDistanceM });

  expect(screen.getByText(expectedText)).toBeVisible();
});

test('explains a flag', async () => {
  await openEntry({ flags: ['clockSkew'] });

  expect(screen.getByText(/clock was more than 5 minutes off/)).toBeVisible();
});

test('calls an autoOpen shift with a clock-out "Past midnight"', async () => {
  await openEntry({
    clockIn: '2027-06-15T02:00:00Z',
    clockOut: '2027-06-15T06:00:00Z',
    flags: ['autoOpen'],
  });

  expect(screen.getByText('Past midnight')).toBeVisible();
});

test('approves the flags that the manager saw', async () => {
  const entry = await openEntry({ flags: ['offSite'], needsReview: true });

  await pressButton('Approve');

  expect(entry.reviewedFlags).toEqual(['offSite']);
});

test('asks for a forgotten clock-out instead of an approval', async () => {
  await openEntry({ clockIn: '2027-06-14T09:30:00Z', flags: ['autoOpen'], needsReview: true });

  expect(screen.getByRole('button', { name: 'Set clock-out' })).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Approve' })).toBeNull();
});

test('deletes a shift with a reason', async () => {
  const entry = await openEntry();
  await pressButton('Delete shift');

  await fillField(i18n.t('corrections.deletionReason'), 'Duplicate');
  await pressButton(i18n.t('corrections.confirmDeletion'));

  expect(server.listRequests('DELETE /time-entries/{id}')).toMatchObject([
    { id: entry.id, query: { reason: 'Duplicate' } },
  ]);
});

test('offers crew no way to change their shift', async () => {
  await openEntry(
    { userId: server.accounts.crew.id, flags: ['offSite'], needsReview: true },
    'crew',
  );

  expect(screen.queryByRole('button', { name: /Correct|Approve|Delete/ })).toBeNull();
});
