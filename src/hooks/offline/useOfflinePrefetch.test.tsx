import { focusManager } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';

import { openPicker, pressControl } from '../../../dev/testing/interactions';
import { addDraftTask, addPublishedTask } from '../../../dev/testing/planEditor';
import {
  advanceTime,
  openScreen,
  renderApp,
  restartApp,
  server,
  setOnline,
} from '../../../dev/testing/renderApp';
import { MS_PER_MINUTE } from '../../utils/dates';

const PREFETCH_TIME_MS = 4000;
const REFRESH_TIME_MS = 5 * MS_PER_MINUTE;

afterEach(() => focusManager.setFocused(undefined));

async function signInAndPrefetch(role) {
  await renderApp({ role });
  await advanceTime(PREFETCH_TIME_MS);
}

async function returnToForegroundAfter(minuteCount) {
  await act(async () => focusManager.setFocused(false));
  jest.setSystemTime(Date.now() + minuteCount * MS_PER_MINUTE);
  await act(async () => focusManager.setFocused(true));
  await advanceTime(PREFETCH_TIME_MS);
}

function listRequestedRoutes() {
  return server.requests.map(({ route }) => route);
}

test("fetches a crew member's offline data while only Today is open", async () => {
  await signInAndPrefetch('crew');

  expect(listRequestedRoutes()).toEqual(
    expect.arrayContaining([
      'GET /application-records',
      'GET /areas',
      'GET /certificate-holders',
      'GET /issues',
      'GET /machine-logs',
      'GET /machines',
      'GET /measurement-targets',
      'GET /measurements',
      'GET /products',
      'GET /restrictions',
      'GET /tank-mixes',
      'GET /task-templates',
      'GET /time-entries',
      'GET /treatment-status',
      'GET /weather',
      'GET /weather/hours',
    ]),
  );
});

describe.each(['GET /users', 'GET /absences'])('%s', (route) => {
  test('is requested for a manager', async () => {
    await signInAndPrefetch('manager');

    expect(listRequestedRoutes()).toContain(route);
  });

  test('is not requested for a crew member', async () => {
    await signInAndPrefetch('crew');

    expect(listRequestedRoutes()).not.toContain(route);
  });
});

test('a picker that was never opened has its options after an offline restart', async () => {
  server.machines.addMachine({ name: 'Cart 2' });
  await signInAndPrefetch('crew');
  await setOnline(false);
  await restartApp();

  await openScreen('MachineLogForm');
  await openPicker('Machine');

  expect(screen.getByRole('radio', { name: 'Cart 2' })).toBeOnTheScreen();
});

test("a manager reads next week's plan offline without having opened it", async () => {
  addDraftTask({ date: '2027-06-23', type: 'Paint tee markers' });
  await signInAndPrefetch('manager');
  await setOnline(false);

  await openScreen('Tabs', { screen: 'Plan', params: { date: '2027-06-23' } });

  expect(await screen.findByText('Paint tee markers')).toBeOnTheScreen();
});

test('My logs shows a log offline without having been opened', async () => {
  server.machineLogs.addMachineLog({ userId: server.accounts.crew.id, machineName: 'Cart 2' });
  await signInAndPrefetch('crew');
  await setOnline(false);

  await openScreen('Tabs', { screen: 'MyLogs' });
  await pressControl('tab', 'Machines');

  expect(screen.getByText('Cart 2')).toBeOnTheScreen();
});

test('Today shows its tasks before the prefetch starts', async () => {
  addPublishedTask({ type: 'Paint tee markers' });

  await renderApp({ role: 'crew' });
  await screen.findByText('Paint tee markers');

  expect(listRequestedRoutes()).not.toContain('GET /issues');
});

test('prefetches on reconnection after an offline launch', async () => {
  await setOnline(false);
  await signInAndPrefetch('crew');

  await setOnline(true);
  await advanceTime(PREFETCH_TIME_MS);

  expect(server.listRequests('GET /treatment-status')).toHaveLength(1);
});

test.each([
  [5, 1],
  [15, 2],
])(
  'a return after %i minutes makes %i requests for daily data in all',
  async (minuteCount, expectedCount) => {
    await signInAndPrefetch('crew');

    await returnToForegroundAfter(minuteCount);

    expect(server.listRequests('GET /treatment-status')).toHaveLength(expectedCount);
  },
);

test.each([
  [55, 1],
  [65, 2],
])(
  'a return after %i minutes makes %i requests for a rarely changed list in all',
  async (minuteCount, expectedCount) => {
    await signInAndPrefetch('crew');

    await returnToForegroundAfter(minuteCount);

    expect(server.listRequests('GET /certificate-holders')).toHaveLength(expectedCount);
  },
);

test.each([
  [PREFETCH_TIME_MS, 1],
  [REFRESH_TIME_MS, 2],
])(
  '%i ms after a restart, cached data has had %i requests in all',
  async (durationMs, expectedCount) => {
    await signInAndPrefetch('crew');
    await restartApp();

    await advanceTime(durationMs);

    expect(server.listRequests('GET /treatment-status')).toHaveLength(expectedCount);
  },
);

test('opening the map does not refetch recent areas', async () => {
  await signInAndPrefetch('crew');
  await advanceTime(MS_PER_MINUTE);

  await openScreen('Tabs', { screen: 'Map' });

  expect(server.listRequests('GET /areas')).toHaveLength(1);
});

test('repeats a failed request within five minutes', async () => {
  server.failures['GET /treatment-status'] = { status: 503, code: 'unavailable' };
  await signInAndPrefetch('crew');

  delete server.failures['GET /treatment-status'];
  await advanceTime(REFRESH_TIME_MS);

  expect(server.listRequests('GET /treatment-status')).toHaveLength(1);
});
