import { RefusalError } from '../../domain/core/RefusalError';
import type { Observer } from './databaseService';
import { watchWithRetry } from './watchWithRetry';

const OFFLINE_ERROR = new RefusalError('offline');

beforeEach(() => jest.useFakeTimers({ now: 0 }));
afterEach(() => jest.useRealTimers());

function startListener() {
  const observer = { onData: jest.fn(), onError: jest.fn() };
  const subscriptionSeconds: number[] = [];
  let source: Observer<string> | undefined;
  const unsubscribe = watchWithRetry<string>(nextSource => {
    subscriptionSeconds.push(Date.now() / 1000);
    source = nextSource;
    return () => (source = undefined);
  }, observer);
  return {
    observer,
    subscriptionSeconds,
    unsubscribe,
    sendData: (data: string) => source?.onData(data),
    sendError: (error = OFFLINE_ERROR) => source?.onError(error),
  };
}

it('reports an error to the observer', () => {
  const { observer, sendError } = startListener();

  sendError(OFFLINE_ERROR);

  expect(observer.onError).toHaveBeenCalledWith(OFFLINE_ERROR);
});

it('reopens a failing listener after 1, 2, 4, 8, 16, 30 and 30 seconds', () => {
  const { subscriptionSeconds, sendError } = startListener();

  for (let errorCount = 0; errorCount < 7; errorCount++) {
    sendError();
    jest.runAllTimers();
  }

  expect(subscriptionSeconds).toEqual([0, 1, 3, 7, 15, 31, 61, 91]);
});

it('resets the backoff when data arrives', () => {
  const { subscriptionSeconds, sendData, sendError } = startListener();
  sendError();
  jest.runAllTimers();
  sendData('snapshot');

  sendError();
  jest.runAllTimers();

  expect(subscriptionSeconds).toEqual([0, 1, 2]);
});

it('does not reopen after the session has ended', () => {
  const { subscriptionSeconds, sendError } = startListener();

  sendError(new RefusalError('session_required'));
  jest.runAllTimers();

  expect(subscriptionSeconds).toEqual([0]);
});

it('cancels a pending retry on unsubscribe', () => {
  const { subscriptionSeconds, sendError, unsubscribe } = startListener();
  sendError();

  unsubscribe();
  jest.runAllTimers();

  expect(subscriptionSeconds).toEqual([0]);
});

it('closes a reopened listener on unsubscribe', () => {
  const { observer, sendData, sendError, unsubscribe } = startListener();
  sendError();
  jest.runAllTimers();

  unsubscribe();
  sendData('snapshot');

  expect(observer.onData).not.toHaveBeenCalled();
});
