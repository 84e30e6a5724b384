import { screen } from '@testing-library/react-native';

import { pickDateOrTime, pressButton } from '../../../dev/testing/interactions';
import { openScreen, renderApp, server, setOnline } from '../../../dev/testing/renderApp';

async function openReviewList() {
  await renderApp({ role: 'manager' });
  await openScreen('ClockInReview');
}

test('lists an entry with its flag', async () => {
  server.timeEntries.addTimeEntry({ flags: ['noLocation'], needsReview: true });

  await openReviewList();

  expect(await screen.findByRole('button', { name: /Tom Olsen.*No location/ })).toBeVisible();
});

test('shows how far from the course a clock-in was', async () => {
  server.timeEntries.addTimeEntry({
    flags: ['offSite'],
    boundaryDistanceM: 350,
    needsReview: true,
  });

  await openReviewList();

  expect(await screen.findByText('Off site · 350 m')).toBeVisible();
});

test('removes an entry that was approved offline', async () => {
  server.timeEntries.addTimeEntry({ flags: ['offSite'], needsReview: true });
  await openReviewList();
  await setOnline(false);

  await pressButton(/Tom Olsen/);
  await pressButton('Approve');

  expect(screen.getByText('Nothing to review')).toBeVisible();
});

test('removes an entry whose clock-out was set offline', async () => {
  server.timeEntries.addTimeEntry({
    clockIn: '2027-06-14T09:30:00Z',
    flags: ['autoOpen'],
    needsReview: true,
  });
  await openReviewList();
  await setOnline(false);
  await pressButton(/Tom Olsen/);

  await pressButton('Set clock-out');
  await pickDateOrTime('Clock-out', '13:30');
  await pressButton('Forgot to clock out');
  await pressButton('Save');
  await pressButton('Back');

  expect(screen.getByText('Nothing to review')).toBeVisible();
});
