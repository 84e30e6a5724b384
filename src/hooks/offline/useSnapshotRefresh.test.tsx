import { focusManager } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';

import { TOMORROW } from '../../../dev/testing/clock';
import { pressButton } from '../../../dev/testing/interactions';
import { addPublishedTask } from '../../../dev/testing/planEditor';
import {
  adapters,
  advanceTime,
  renderApp,
  restartApp,
  server,
  setOnline,
} from '../../../dev/testing/renderApp';
import { MS_PER_DAY, MS_PER_MINUTE } from '../../utils/dates';

/** Longer than the delay of the offline prefetch. */
const SETTLE_TIME_MS = 5000;

afterEach(() => focusManager.setFocused(undefined));

/** Leaves the app open with the cache of a second launch, and clears server.requests. */
async function renderAppWithCache(role = 'crew') {
  await renderApp({ role });
  await advanceTime(SETTLE_TIME_MS);
  await restartApp();
  await advanceTime(SETTLE_TIME_MS);
  server.requests.length = 0;
}

async function relaunchAfter(changeServer) {
  await screen.unmount();
  changeServer();
  await renderApp();
  await advanceTime(SETTLE_TIME_MS);
}

async function returnToForeground(backgroundTimeMs = MS_PER_MINUTE) {
  await act(async () => focusManager.setFocused(false));
  await advanceTime(backgroundTimeMs);
  await act(async () => focusManager.setFocused(true));
  await advanceTime(1);
}

/** The server answers GET /snapshot at once, and the response arrives delayMs later. */
function delaySnapshotResponses(delayMs) {
  const sendRequest = adapters.apiConnection.httpAdapter;
  adapters.apiConnection.httpAdapter = async (config) => {
    const response = await sendRequest(config);
    if (config.url === '/snapshot') await new Promise((resolve) => setTimeout(resolve, delayMs));
    return response;
  };
}

function listRequestedRoutes() {
  return server.requests.map(({ route }) => route).sort();
}

// server/benchmarks/rush/simulation.py sends the same requests.
describe("a crew member's morning requests", () => {
  test('a launch fetches the snapshot and the unread notifications', async () => {
    addPublishedTask();
    await renderAppWithCache();

    await relaunchAfter(() => {
      addPublishedTask({ date: TOMORROW });
      server.notifications.addNotification(server.accounts.crew);
      jest.setSystemTime(Date.now() + MS_PER_DAY);
    });

    expect(listRequestedRoutes()).toEqual(['GET /notifications', 'GET /snapshot']);
  });

  test('a clock-in refetches nothing', async () => {
    await renderAppWithCache();

    await pressButton('Clock in');
    await advanceTime(SETTLE_TIME_MS);

    expect(listRequestedRoutes()).toEqual(['POST /time-entries']);
  });

  test('a published day fetches the notification and one week', async () => {
    await renderAppWithCache();

    await act(async () => server.notifications.addNotification(server.accounts.crew));
    await advanceTime(SETTLE_TIME_MS);

    expect(listRequestedRoutes()).toEqual(['GET /notifications', 'GET /plans']);
  });
});

test('a clock-in that was sent is still shown after an offline restart', async () => {
  await renderAppWithCache();
  await pressButton('Clock in');
  await advanceTime(SETTLE_TIME_MS);

  await setOnline(false);
  await restartApp();

  expect(screen.getByRole('button', { name: 'Clock out' })).toBeOnTheScreen();
});

test('a launch shows a plan that was published overnight', async () => {
  await renderAppWithCache();

  await relaunchAfter(() => {
    addPublishedTask({ date: TOMORROW, type: 'Paint tee markers' });
    jest.setSystemTime(Date.now() + MS_PER_DAY);
  });

  expect(screen.getByText('Paint tee markers')).toBeOnTheScreen();
});

test("a launch shows an area's new name", async () => {
  const area = server.areas.addArea({ name: 'Green 7' });
  addPublishedTask({ areaId: area.id });
  await renderAppWithCache();

  await relaunchAfter(() => (area.name = 'Nursery green'));

  expect(screen.getByText(/Nursery green/)).toBeOnTheScreen();
});

test('the next launch fetches changed areas whose request failed', async () => {
  await renderAppWithCache();
  await relaunchAfter(() => {
    server.areas.addArea();
    server.failures['GET /areas'] = 'network';
  });

  await relaunchAfter(() => delete server.failures['GET /areas']);

  expect(server.listRequests('GET /areas')).toHaveLength(1);
});

test("a manager's snapshot asks for no plans", async () => {
  await renderAppWithCache('manager');

  await restartApp();

  expect(server.listRequests('GET /snapshot').map(({ query }) => query)).toEqual([
    { weatherFrom: '2027-06-08', weatherTo: '2027-06-22', timeEntryLimit: 10 },
  ]);
});

test('a return to the foreground fetches only the snapshot', async () => {
  await renderAppWithCache();

  await returnToForeground();

  expect(listRequestedRoutes()).toEqual(['GET /snapshot']);
});

test('a return within seconds fetches nothing', async () => {
  await renderAppWithCache();

  await returnToForeground(5000);

  expect(listRequestedRoutes()).toEqual([]);
});

test('an offline launch fetches the snapshot on reconnection', async () => {
  await renderAppWithCache();
  await setOnline(false);
  await restartApp();

  await setOnline(true);
  await advanceTime(1);

  expect(listRequestedRoutes()).toEqual(['GET /snapshot']);
});

test('Today is refreshed even if the snapshot fails', async () => {
  await renderAppWithCache();

  await relaunchAfter(() => {
    addPublishedTask({ type: 'Paint tee markers' });
    server.failures['GET /snapshot'] = 'timeout';
  });

  expect(screen.getByText('Paint tee markers')).toBeOnTheScreen();
});

describe('a slow snapshot', () => {
  beforeEach(async () => {
    delaySnapshotResponses(3000);
    await renderAppWithCache();
    await restartApp();
  });

  test('does not hide a clock-in that was stored after its request', async () => {
    await pressButton('Clock in');

    await advanceTime(SETTLE_TIME_MS);

    expect(screen.getByRole('button', { name: 'Clock out' })).toBeOnTheScreen();
  });

  test('does not hide a plan that was published after its request', async () => {
    addPublishedTask({ type: 'Paint tee markers' });
    await act(async () => server.notifications.addNotification(server.accounts.crew));

    await advanceTime(SETTLE_TIME_MS);

    expect(screen.getByText('Paint tee markers')).toBeOnTheScreen();
  });
});
