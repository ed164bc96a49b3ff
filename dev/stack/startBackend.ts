import cors from 'cors';
import express from 'express';
import { createTestLoginRouter } from '../accounts/createTestLoginRouter';
import { startHttpServer } from '../environment/network';
import { getLoopbackUrl } from '../environment/ports';
import { getPorts } from '../environment/processEnvironment';
import { createLeagueRouter } from '../league/createLeagueRouter';
import { startMailServer } from '../mail/startMailServer';
import { startAppNetwork } from '../network/startAppNetwork';
import { createPhotoRouter } from '../photos/createPhotoRouter';
import { createDevDependencies } from '../server/createDevDependencies';
import { createTransferRouter } from '../transfers/createTransferRouter';
import { startEmulators } from './startEmulators';

/**
 * Starts what `npm run dev` and the tests share: the emulators, the SMTP
 * server, and the control server that holds photos and serves the dev panel.
 */
export async function startBackend(emulatorArguments: string[] = []) {
  const emulators = await startEmulators(emulatorArguments);
  const dependencies = createDevDependencies();
  const mailServer = await startMailServer();
  const appNetwork = await startAppNetwork();

  const { control, preview } = getPorts();
  const controlApp = express()
    .use(
      cors({
        origin: [getLoopbackUrl(preview), `http://localhost:${preview}`],
      }),
    )
    .use(createPhotoRouter())
    .use(express.json())
    .use('/logins', createTestLoginRouter(dependencies))
    .use('/league', createLeagueRouter(dependencies))
    .use('/mail', mailServer.router)
    .use('/network', appNetwork.router)
    .use('/transfers', createTransferRouter(dependencies));
  const controlServer = await startHttpServer(controlApp, control);

  return {
    dependencies,
    exportData: emulators.exportData,
    async stop() {
      await controlServer.stop();
      await appNetwork.stop();
      await mailServer.stop();
      await emulators.stop();
    },
  };
}
