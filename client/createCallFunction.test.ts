import { deleteApp, initializeApp } from 'firebase/app';
import { getFunctions } from 'firebase/functions';
import type { RequestListener } from 'node:http';
import { startHttpServer } from '../dev/environment/network';
import { createCallFunction } from './createCallFunction';

afterEach(() => jest.useRealTimers());

/** Returns the result or the error of one call to a server. */
async function callServer(handleRequest: RequestListener) {
  const server = await startHttpServer(handleRequest);
  const app = initializeApp({ projectId: 'demo-client' });
  const callFunction = createCallFunction(getFunctions(app, server.url));
  const outcome = await callFunction('extendSession', {}).catch(
    (error: unknown) => error,
  );
  jest.useRealTimers();
  await Promise.all([server.stop(), deleteApp(app)]);
  return outcome;
}

it('times out a call that has no answer after 15 s', async () => {
  jest.useFakeTimers({
    doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'],
  });

  const outcome = await callServer(() => jest.advanceTimersByTime(15_000));

  expect(outcome).toMatchObject({ code: 'timeout' });
});

it('reports a dropped connection as no response', async () => {
  const outcome = await callServer(request => request.socket.destroy());

  expect(outcome).toMatchObject({ code: 'no_response' });
});

it('passes on the code and details of a refusal', async () => {
  const refusal = { code: 'mfa_locked', details: { retryAt: 900_000 } };

  const outcome = await callServer((_, response) => {
    response.writeHead(400).end(
      JSON.stringify({
        error: { status: 'FAILED_PRECONDITION', details: refusal },
      }),
    );
  });

  expect(outcome).toMatchObject(refusal);
});

it('removes the null that encodes an absent field', async () => {
  const outcome = await callServer((_, response) => {
    response.end(JSON.stringify({ result: { expiresAt: 1, note: null } }));
  });

  expect(outcome).toEqual({ expiresAt: 1 });
});
