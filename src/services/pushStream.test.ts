import { focusManager, onlineManager } from '@tanstack/react-query';

import { ApiClient } from './apiClient';
import { createStreamPushService } from './pushStream';

const FIRST_RECONNECT_DELAY_MS = 2000;
const api = new ApiClient({ baseUrl: 'https://api.dewline.test' }, { sessionToken: 'token-1' });
const listener = jest.fn();
const fetchMock = jest.fn();
let connections;
let unsubscribe;

async function acceptConnection(_url, { signal }) {
  const body = new ReadableStream({
    start(controller) {
      connections.push({ controller, signal });
      signal.addEventListener('abort', () => controller.error(new Error('request was aborted')));
    },
  });
  return { ok: true, status: 200, body };
}

async function sendChunk(text) {
  connections.at(-1).controller.enqueue(new TextEncoder().encode(text));
  await jest.advanceTimersByTimeAsync(0);
}

async function subscribeToPushes() {
  unsubscribe = createStreamPushService(api).onReceive(listener);
  await jest.advanceTimersByTimeAsync(0);
}

beforeEach(() => {
  connections = [];
  globalThis.fetch = fetchMock.mockImplementation(acceptConnection);
});

afterEach(() => unsubscribe());

test('opens the stream with the session token', async () => {
  await subscribeToPushes();

  expect(fetchMock.mock.calls).toMatchObject([
    [
      'https://api.dewline.test/notifications/stream',
      { headers: { Authorization: 'Bearer token-1' } },
    ],
  ]);
});

test('reports an event that is split across chunks', async () => {
  await subscribeToPushes();

  await sendChunk('event: notifi');
  await sendChunk('cation\ndata: {}\n\n');

  expect(listener).toHaveBeenCalledTimes(1);
});

test('does not report a keep-alive comment', async () => {
  await subscribeToPushes();

  await sendChunk(': ping\n\n');

  expect(listener).not.toHaveBeenCalled();
});

test('keeps a connection that receives keep-alive comments', async () => {
  await subscribeToPushes();

  await jest.advanceTimersByTimeAsync(30_000);
  await sendChunk(': ping\n\n');
  await jest.advanceTimersByTimeAsync(30_000);

  expect(connections).toHaveLength(1);
});

test('replaces a connection that is silent for 35 seconds', async () => {
  await subscribeToPushes();

  await jest.advanceTimersByTimeAsync(35_000 + FIRST_RECONNECT_DELAY_MS);

  expect(connections).toHaveLength(2);
});

test('reconnects after the server ends the stream', async () => {
  await subscribeToPushes();

  connections[0].controller.close();
  await jest.advanceTimersByTimeAsync(FIRST_RECONNECT_DELAY_MS);

  expect(connections).toHaveLength(2);
});

test('reconnects within 20 seconds of the end of a long outage', async () => {
  fetchMock.mockRejectedValue(new Error('network request failed'));
  await subscribeToPushes();
  await jest.advanceTimersByTimeAsync(600_000);

  fetchMock.mockImplementation(acceptConnection);
  await jest.advanceTimersByTimeAsync(20_000);

  expect(connections).toHaveLength(1);
});

test.each([
  ['the app returns to the foreground', (isActive) => focusManager.setFocused(isActive)],
  ['the network returns', (isActive) => onlineManager.setOnline(isActive)],
])('replaces the connection once when %s', async (_event, setActive) => {
  await subscribeToPushes();

  setActive(false);
  setActive(true);
  await jest.advanceTimersByTimeAsync(FIRST_RECONNECT_DELAY_MS);

  expect(connections.map(({ signal }) => signal.aborted)).toEqual([true, false]);
});

test('reports a revoked session, so that the next request ends it', async () => {
  fetchMock.mockResolvedValue({ ok: false, status: 403 });

  await subscribeToPushes();

  expect(listener).toHaveBeenCalledTimes(1);
});

test('stays closed after unsubscribing', async () => {
  await subscribeToPushes();

  unsubscribe();
  await jest.advanceTimersByTimeAsync(60_000);

  expect(connections.map(({ signal }) => signal.aborted)).toEqual([true]);
});
