import { Router } from 'express';
import { DEV_PROJECT_ID, getLoopbackUrl } from '../environment/ports';
import { getPorts } from '../environment/processEnvironment';
import { startSmtpServer } from './startSmtpServer';
import type { PasswordResetLink } from './types';

/** The Auth emulator sends no mail; it keeps each link until it is used. */
async function readPasswordResetLinks(): Promise<PasswordResetLink[]> {
  const origin = getLoopbackUrl(getPorts().auth);
  const response = await fetch(
    `${origin}/emulator/v1/projects/${DEV_PROJECT_ID}/oobCodes`,
  );
  const { oobCodes } = (await response.json()) as {
    oobCodes: (PasswordResetLink & { requestType: string })[];
  };
  return oobCodes.filter(code => code.requestType === 'PASSWORD_RESET');
}

/** Starts the local SMTP server. `GET /` on the router lists its mail. */
export async function startMailServer() {
  const smtpServer = await startSmtpServer(getPorts().smtp);
  const router = Router()
    .get('/', (_, response) => {
      response.json(smtpServer.getReceivedMail());
    })
    .get('/password-resets', async (_, response) => {
      response.json(await readPasswordResetLinks());
    });
  return { router, stop: smtpServer.stop };
}
