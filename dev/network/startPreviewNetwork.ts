import { Router } from 'express';
import { getPreviewProxyPorts } from '../environment/ports';
import { getPorts } from '../environment/processEnvironment';
import { startNetworkProxy } from './startNetworkProxy';

/** The preview's network, with the routes behind the dev panel's switch. */
export async function startPreviewNetwork() {
  const proxy = await startNetworkProxy(getPreviewProxyPorts(getPorts()));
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
