import { request as sendRequest } from 'node:http';
import { startHttpServer } from '../environment/network';
import { LOOPBACK_HOST } from '../environment/ports';

/** In `requestsOnly`, the server gets each request and its reply is lost. */
export type NetworkMode = 'connected' | 'cut' | 'requestsOnly';

/**
 * Forwards each request on a new connection. The Firestore emulator closes its
 * connection after each reply without a `Connection: close` header, so a client
 * that reuses it fails, and its listeners pause for the SDK's backoff.
 */
export function startHttpProxy(
  listenPort: number,
  targetPort: number,
  getMode: () => NetworkMode,
) {
  return startHttpServer((request, response) => {
    const disconnect = () => response.destroy();
    if (getMode() === 'cut') {
      disconnect();
      return;
    }
    const targetRequest = sendRequest({
      host: LOOPBACK_HOST,
      port: targetPort,
      method: request.method,
      path: request.url,
      headers: request.headers,
      agent: false,
    });
    targetRequest.on('error', disconnect);
    targetRequest.on('response', reply => {
      if (getMode() !== 'connected') {
        disconnect();
        return;
      }
      response.writeHead(Number(reply.statusCode), reply.headers);
      response.flushHeaders();
      reply.on('error', disconnect).pipe(response);
    });
    response.on('close', () => targetRequest.destroy());
    request.pipe(targetRequest);
  }, listenPort);
}
