import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { createConnectivity } from './createConnectivity';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

it.each([
  [true, true],
  [false, false],
  [null, true],
])('reports isConnected=%s as isOnline=%s', (isConnected, expectedIsOnline) => {
  const listener = jest.fn();
  createConnectivity().watchConnectivity(listener);
  const emitState = jest.mocked(NetInfo.addEventListener).mock.lastCall?.[0];

  emitState?.({ isConnected } as NetInfoState);

  expect(listener).toHaveBeenCalledWith(expectedIsOnline);
});

it('turns off the reachability requests to a third party', () => {
  createConnectivity();

  const configuration = jest.mocked(NetInfo.configure).mock.lastCall?.[0];
  expect(configuration?.reachabilityShouldRun?.()).toBe(false);
});
