import * as Linking from 'expo-linking';

import { nativeLinks } from './links';

jest.mock('expo-linking', () => ({
  addEventListener: jest.fn(),
  clearInitialURL: jest.fn(),
  getLinkingURL: jest.fn(() => null),
}));

const LINK_URL = 'dewline://password?token=K7QM2XWD4RTA';
const listener = jest.fn();

test('reports the URL that launched the app', () => {
  Linking.getLinkingURL.mockReturnValueOnce(LINK_URL);

  nativeLinks.subscribe(listener);

  expect(listener.mock.calls).toEqual([[LINK_URL]]);
});

test('reports a URL that is opened while the app runs', () => {
  nativeLinks.subscribe(listener);
  const [, emitEvent] = Linking.addEventListener.mock.calls[0];

  emitEvent({ url: LINK_URL });

  expect(listener.mock.calls).toEqual([[LINK_URL]]);
});
