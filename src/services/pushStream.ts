import { createParser } from 'eventsource-parser';

import type { PushService } from '../adapters/push';
import { calculateRetryDelayMs } from '../sync/retrySchedule';
import { subscribeToResume } from '../utils/resumeEvents';
import type { ApiClient } from './apiClient';
import { registerPushToken } from './notifications';

/** The server sends a comment every 15 s, so a longer silence means a broken connection. */
const IDLE_TIMEOUT_MS = 35_000;
/** Together with IDLE_TIMEOUT_MS, this keeps the delay of a push under one minute. */
const MAX_RECONNECT_DELAY_MS = 20_000;
const SESSION_END_STATUSES = [401, 403];

/** Calls onSignal for each event. Settles when the stream ends, fails or is aborted. */
async function readStream(
  api: ApiClient,
  controller: AbortController,
  onSignal: () => void,
): Promise<void> {
  const startIdleTimer = () => setTimeout(() => controller.abort(), IDLE_TIMEOUT_MS);
  let idleTimer = startIdleTimer();
  try {
    // Expo's global fetch streams the body; axios would buffer it.
    const response = await fetch(`${api.baseUrl}/notifications/stream`, {
      headers: { ...api.authorizationHeaders, Accept: 'text/event-stream' },
      signal: controller.signal,
    });
    // The request that onSignal makes gets the same status, and ApiClient then ends the session.
    if (SESSION_END_STATUSES.includes(response.status)) onSignal();
    if (!response.ok || !response.body) return;

    const parser = createParser({ onEvent: () => onSignal() });
    const decoder = new TextDecoder();
    const reader = response.body.getReader();
    for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
      clearTimeout(idleTimer);
      idleTimer = startIdleTimer();
      parser.feed(decoder.decode(chunk.value, { stream: true }));
    }
  } finally {
    clearTimeout(idleTimer);
  }
}

function subscribeToStream(api: ApiClient, listener: () => void): () => void {
  let activeController: AbortController | null = null;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let attemptCount = 0;

  function closeStream(): void {
    clearTimeout(reconnectTimer);
    activeController?.abort();
    activeController = null;
  }

  function handleSignal(): void {
    attemptCount = 0;
    listener();
  }

  function openStream(): void {
    closeStream();
    const controller = new AbortController();
    activeController = controller;
    const scheduleReconnect = (): void => {
      if (activeController !== controller) return;
      attemptCount += 1;
      const delayMs = calculateRetryDelayMs(attemptCount, MAX_RECONNECT_DELAY_MS);
      reconnectTimer = setTimeout(openStream, delayMs);
    };
    // A failure is routine on a course with poor signal, and is handled like the stream's end.
    readStream(api, controller, handleSignal).then(scheduleReconnect, scheduleReconnect);
  }

  // A socket does not survive suspension or a change of network, and may not report that.
  const unsubscribeFromResume = subscribeToResume(openStream);
  openStream();

  return () => {
    unsubscribeFromResume();
    closeStream();
  };
}

/** Reads the server's event stream. Its first event, on each connection, also counts as a push. */
export function createStreamPushService(api: ApiClient): PushService {
  return {
    register: () => registerPushToken(api),
    onReceive: (listener) => subscribeToStream(api, listener),
  };
}
