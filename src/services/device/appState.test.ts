import { AppState } from 'react-native';
import { appState } from './appState';

const addEventListener = jest.mocked(AppState.addEventListener);

it.each([
  ['active', 'active'],
  ['inactive', 'inactive'],
  ['background', 'background'],
  ['unknown', 'active'],
] as const)('reports the status %s as %s', (status, expectedState) => {
  const listener = jest.fn();
  appState.watchAppState(listener);
  const emitStatus = addEventListener.mock.lastCall?.[1];

  emitStatus?.(status);

  expect(listener).toHaveBeenCalledWith(expectedState);
});

it('removes its subscription on unsubscribe', () => {
  const subscription = { remove: jest.fn() };
  addEventListener.mockReturnValueOnce(subscription);
  const unsubscribe = appState.watchAppState(jest.fn());

  unsubscribe();

  expect(subscription.remove).toHaveBeenCalledTimes(1);
});
