import { act, screen } from '@testing-library/react-native';
import { notificationAsync } from 'expo-haptics';

import { OFF_SITE_POSITION, ON_SITE_POSITION } from '../../../dev/fakes/location';
import { pressButton } from '../../../dev/testing/interactions';
import {
  adapters,
  advanceTime,
  failNextStorageWrite,
  renderApp,
  restartApp,
  server,
  setOnline,
  user,
} from '../../../dev/testing/renderApp';

const MONDAY_CLOCK_IN = '2027-06-14T09:30:00Z';

function addOwnEntry(fields = {}) {
  return server.timeEntries.addTimeEntry({ userId: server.accounts.crew.id, ...fields });
}

async function reconnectNetwork() {
  await setOnline(true);
  await advanceTime(500);
}

describe('clocking in', () => {
  test('saves the position with one tap', async () => {
    await renderApp({ role: 'crew' });

    await pressButton('Clock in');

    expect(server.timeEntries.records).toMatchObject([ON_SITE_POSITION]);
  });

  test('confirms with a haptic', async () => {
    await renderApp({ role: 'crew' });

    await pressButton('Clock in');

    expect(notificationAsync.mock.calls).toEqual([['success']]);
  });

  test('warns of an off-site position while offline', async () => {
    adapters.location.position = OFF_SITE_POSITION;
    await renderApp({ role: 'crew' });
    await setOnline(false);

    await pressButton('Clock in');

    expect(screen.getByText('You clocked in away from the course.')).toBeVisible();
  });

  test('leaves one open entry after three taps within a second', async () => {
    await renderApp({ role: 'crew' });

    await user.press(screen.getByRole('button', { name: 'Clock in' }));
    await user.press(screen.getByRole('button', { name: 'Clock out' }));
    await pressButton('Clock out');

    expect(server.timeEntries.records).toMatchObject([{ clockOut: null }]);
  });

  test('stores one entry when the first response is lost', async () => {
    await renderApp({ role: 'crew' });
    server.failures['POST /time-entries'] = 'lostResponse';
    await pressButton('Clock in');

    delete server.failures['POST /time-entries'];
    await advanceTime(3000);

    expect(screen.queryByText('pending sync')).toBeNull();
    expect(server.timeEntries.records).toMatchObject([{ clockOut: null }]);
  });

  test('stays clocked out when the phone cannot store the tap', async () => {
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    await renderApp({ role: 'crew' });
    await advanceTime(3000);
    await failNextStorageWrite();

    await pressButton('Clock in');

    expect(screen.getByText(/Check that it has free space/)).toBeVisible();
    expect(screen.getByRole('button', { name: 'Clock in' })).toBeVisible();
  });
});

describe('waiting for GPS', () => {
  beforeEach(async () => {
    adapters.location.position = null;
    await renderApp({ role: 'crew' });
    await pressButton('Clock in');
  });

  test('changes the button at once', () => {
    expect(screen.getByRole('button', { name: 'Clock out' })).toBeVisible();
  });

  test('sends a fix that arrives after 9 s', async () => {
    await advanceTime(9000);

    await act(async () => adapters.location.reportPosition(ON_SITE_POSITION));
    await advanceTime(1);

    expect(server.timeEntries.records).toMatchObject([ON_SITE_POSITION]);
  });

  test('sends no position after 10 s', async () => {
    await advanceTime(10_000);

    expect(server.timeEntries.records).toMatchObject([{ lat: null, lon: null }]);
  });

  test('sends the clock-in after the app was killed', async () => {
    await restartApp();

    expect(server.timeEntries.records).toMatchObject([
      { clockIn: expect.stringMatching(/^2027-06-15T10:42:00/) },
    ]);
  });
});

describe('location permission', () => {
  test('is explained before the first request', async () => {
    adapters.location.permission = 'undetermined';

    await renderApp({ role: 'crew' });

    expect(screen.getByText(/You’re never tracked/)).toBeVisible();
  });

  test('can be granted in Settings after a denial', async () => {
    adapters.location.permission = 'denied';
    adapters.openSystemSettings = jest.fn();
    await renderApp({ role: 'crew' });

    await pressButton('Open Settings');

    expect(adapters.openSystemSettings).toHaveBeenCalledTimes(1);
  });

  test('is not required for a clock-in', async () => {
    Object.assign(adapters.location, { permission: 'undetermined', promptAnswer: 'denied' });
    await renderApp({ role: 'crew' });

    await pressButton('Clock in');

    expect(screen.getByText('You clocked in without a location.')).toBeVisible();
    expect(server.timeEntries.records).toHaveLength(1);
  });
});

describe('a shift in progress', () => {
  test('shows its start and position', async () => {
    addOwnEntry();

    await renderApp({ role: 'crew' });

    expect(await screen.findByText('Clocked in 5:28 · on site')).toBeVisible();
  });

  test('keeps counting its duration', async () => {
    addOwnEntry();
    await renderApp({ role: 'crew' });
    await screen.findByText('1 h 14 min');

    await advanceTime(61_000);

    expect(screen.getByText('1 h 15 min')).toBeVisible();
  });

  test('ends at the time of the tap, not of the sync', async () => {
    const entry = addOwnEntry();
    await renderApp({ role: 'crew' });
    await setOnline(false);
    await pressButton('Clock out');

    jest.setSystemTime(new Date('2027-06-16T09:00:00Z'));
    await reconnectNetwork();

    expect(entry.minutes).toBe(74);
  });

  test('can be ended past midnight while under 12 h old', async () => {
    const entry = addOwnEntry({ clockIn: '2027-06-15T02:00:00Z', workDate: '2027-06-14' });
    await renderApp({ role: 'crew' });

    await pressButton('Clock out');

    expect(entry.minutes).toBe(522);
  });

  test("is the server's entry when a second phone's clock-in was rejected", async () => {
    await renderApp({ role: 'crew' });
    const entry = addOwnEntry();
    server.failures['POST /time-entries'] = { status: 409, code: 'already_clocked_in' };
    await pressButton('Clock in');
    await restartApp();

    await pressButton('Clock out');

    expect(entry.minutes).toBe(74);
  });
});

test('shows why a clock-in was rejected', async () => {
  server.failures['POST /time-entries'] = { status: 409, code: 'already_clocked_in' };
  await renderApp({ role: 'crew' });

  await pressButton('Clock in');

  expect(screen.getByText('There is already an open shift on that day.')).toBeVisible();
});

describe("with Monday's shift left open", () => {
  beforeEach(async () => {
    addOwnEntry({ clockIn: MONDAY_CLOCK_IN });
    await renderApp({ role: 'crew' });
  });

  test('tells the user', async () => {
    expect(await screen.findByText('You didn’t clock out on 14 Jun')).toBeVisible();
  });

  test.each([
    ['online', true],
    ['offline', false],
  ])("Tuesday's tap starts a new shift %s", async (_, isOnline) => {
    await setOnline(isOnline);
    await restartApp();

    await pressButton('Clock in');
    await reconnectNetwork();

    expect(server.timeEntries.records).toMatchObject([
      { workDate: '2027-06-14', clockOut: null },
      { workDate: '2027-06-15', clockOut: null },
    ]);
  });
});
