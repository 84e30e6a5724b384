import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, render, screen, userEvent, waitFor } from '@testing-library/react-native';

import { App } from '../../App';
import { i18n } from '../../src/i18n';
import { navigationRef } from '../../src/navigation/navigationRef';
import { saveSession } from '../../src/sync/storedSession';
import type { Role } from '../../src/types/api';
import { createFakeAdapters, type FakeAdapters } from '../fakes/adapters';
import { createInMemoryServer, type InMemoryServer } from '../fakes/server';

const CACHE_PERSISTENCE_DELAY_MS = 1500;

/** Each test has a new server and a new phone. Arrange them, then call renderApp. */
export let server: InMemoryServer;
export let adapters: FakeAdapters;
export const user = userEvent.setup();

beforeEach(async () => {
  server = createInMemoryServer();
  adapters = createFakeAdapters(server);
  await i18n.changeLanguage('en');
});

export async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

async function launchApp() {
  await render(<App adapters={adapters} />);
  await waitFor(() => expect(navigationRef.isReady()).toBe(true));
  await advanceTime(1);
}

/** Starts the app signed in as the server's user of that role, or signed out without one. */
export async function renderApp({ role }: { role?: Role } = {}) {
  if (role) {
    await saveSession(adapters.secureStorage, {
      sessionToken: server.accounts.createSession(server.accounts[role]),
      account: { user: server.accounts[role], course: server.course.record },
    });
  }
  await launchApp();
}

/** Kills the app, and starts it again with whatever it had stored. */
export async function restartApp() {
  await advanceTime(CACHE_PERSISTENCE_DELAY_MS);
  await screen.unmount();
  await launchApp();
}

/** Lets the cache save first, so that the failure reaches the write that the test causes. */
export async function failNextStorageWrite() {
  await advanceTime(CACHE_PERSISTENCE_DELAY_MS);
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('database or disk is full'));
}

export async function openScreen(name: string, params?: object) {
  await act(() => navigationRef.navigate(name, params));
  await advanceTime(1);
}

export async function setOnline(isOnline: boolean) {
  await act(() => adapters.connectivity.setOnline(isOnline));
}
