import { Router } from 'express';
import { listPasswordResetLinks } from '../accounts/identityToolkit';
import { getPorts } from '../environment/processEnvironment';
import { startSmtpServer } from './startSmtpServer';

/** Starts the local SMTP server. `GET /` on the router lists its mail. */
export async function startMailServer() {
  const smtpServer = await startSmtpServer(getPorts().smtp);
  const router = Router()
    .get('/', (_, response) => {
      response.json(smtpServer.getReceivedMail());
    })
    .get('/password-resets', async (_, response) => {
      response.json(await listPasswordResetLinks());
    });
  return { router, stop: smtpServer.stop };
}
