import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import { createNativeConnectivity } from './connectivity';

jest.mock('@react-native-community/netinfo', () => ({
  addEventListener: jest.fn(),
  configure: jest.fn(),
  refresh: jest.fn(async () => {}),
}));

const listener = jest.fn();

beforeEach(() => {
  createNativeConnectivity('https://dewline.example.com').subscribe(listener);
});

test("checks reachability against the API's own server", () => {
  expect(NetInfo.configure.mock.calls).toMatchObject([
    [{ reachabilityUrl: 'https://dewline.example.com/health' }],
  ]);
});

test.each([
  ['application/json', true],
  ['text/html', false],
])('a 200 response of type %s means reachable: %s', async (contentType, expected) => {
  const [{ reachabilityTest }] = NetInfo.configure.mock.calls[0];
  const response = { ok: true, headers: new Map([['content-type', contentType]]) };

  expect(await reachabilityTest(response)).toBe(expected);
});

test.each([
  [{ isConnected: null, isInternetReachable: null }, true],
  [{ isConnected: true, isInternetReachable: true }, true],
  [{ isConnected: true, isInternetReachable: false }, false],
  [{ isConnected: false, isInternetReachable: null }, false],
])('%j means online: %s', (state, expected) => {
  const [emitState] = NetInfo.addEventListener.mock.calls[0];

  emitState(state);

  expect(listener.mock.calls).toEqual([[expected]]);
});

test('reads the network again on return to the foreground', () => {
  const [, emitAppState] = AppState.addEventListener.mock.calls[0];

  emitAppState('active');

  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});
