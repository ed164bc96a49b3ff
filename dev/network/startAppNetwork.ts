import { Router } from 'express';
import { getProxyPorts } from '../environment/ports';
import { getPorts } from '../environment/processEnvironment';
import { startNetworkProxy } from './startNetworkProxy';

/** The app's network, with the routes behind the dev panel's switch. */
export async function startAppNetwork() {
  const proxy = await startNetworkProxy(getProxyPorts(getPorts()));
  const router = Router()
    .get('/', (_, response) => {
      response.json({ mode: proxy.getMode() });
    })
    .post('/', (request, response) => {
      proxy.setMode(request.body.mode);
      response.json({ mode: proxy.getMode() });
    });
  return { router, stop: proxy.stop };
}
