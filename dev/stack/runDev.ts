import { once } from 'node:events';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { HEARTBEAT_DOCUMENT_ID } from '../../domain/core/contract';
import { readDocument } from '../../functions/src/core/firestore';
import { TEST_LOGINS, TEST_PASSWORD } from '../accounts/testLogins';
import { getDataDirectory } from '../environment/dataDirectory';
import { isPortOpen } from '../environment/network';
import { LOOPBACK_HOST, getLoopbackUrl } from '../environment/ports';
import { requireProgram } from '../environment/prerequisites';
import {
  getPortOffset,
  getPorts,
  setEmulatorVariables,
} from '../environment/processEnvironment';
import { startSchedules } from '../server/startSchedules';
import { startSimulatedTraders } from '../trading/startSimulatedTraders';
import { startTransferSimulators } from '../transfers/startTransferSimulators';
import { seedDevData } from './seedDevData';
import { startBackend } from './startBackend';
import { startProcess } from './startProcess';

/** An export replaces its whole directory, so the photos lie beside this one. */
const EXPORT_DIRECTORY = path.join(getDataDirectory(), 'emulators');

const LOG_DIRECTORY = `build/logs/${getPortOffset()}`;

async function requireFreePorts() {
  for (const [name, port] of Object.entries(getPorts())) {
    if (await isPortOpen(port)) {
      console.error(
        `Port ${port} (${name}) is in use: free it, or set NARU_PORT_OFFSET=1000.`,
      );
      process.exit(1);
    }
  }
}

async function startBundlers() {
  const metro = startProcess(
    'react-native',
    ['start', `--host=${LOOPBACK_HOST}`, `--port=${getPorts().metro}`],
    { logFile: `${LOG_DIRECTORY}/metro.log` },
  );
  const vite = startProcess(
    'vite',
    [
      '--config=dev/vite.config.mts',
      `--port=${getPorts().preview}`,
      '--logLevel=info',
    ],
    {
      logFile: `${LOG_DIRECTORY}/vite.log`,
    },
  );
  await Promise.all([
    metro.waitForOutput('Dev server ready'),
    vite.waitForOutput('ready in'),
  ]);
}

function printAddresses() {
  const ports = getPorts();
  console.log(`
Preview and dev panel  ${getLoopbackUrl(ports.preview)}/
Back office            ${getLoopbackUrl(ports.preview)}/backoffice/
Metro                  ${getLoopbackUrl(ports.metro)} (npm run ios, npm run android)

Test logins, with the password ${TEST_PASSWORD} and the dev panel's MFA codes:`);
  for (const { email, description } of Object.values(TEST_LOGINS)) {
    console.log(`  ${email.padEnd(24)}${description}`);
  }
  console.log(
    '\nCtrl-C saves the data to .dev-data/ and stops. Delete it to start over.',
  );
}

async function main() {
  requireProgram('java');
  requireProgram('firebase');
  setEmulatorVariables(getPortOffset());
  await requireFreePorts();
  // Until the data is seeded, there is nothing worth saving.
  const exitAtOnce = () => process.exit(1);
  process.on('SIGINT', exitAtOnce).on('SIGTERM', exitAtOnce);

  console.log('Starting the emulators, Metro and the preview…');
  const importArguments = existsSync(EXPORT_DIRECTORY)
    ? [`--import=${EXPORT_DIRECTORY}`]
    : [];
  const [backend] = await Promise.all([
    startBackend(importArguments),
    startBundlers(),
  ]);
  const { dependencies } = backend;
  if (!(await readDocument(dependencies, 'heartbeat', HEARTBEAT_DOCUMENT_ID))) {
    console.log('Seeding markets and test logins…');
    await seedDevData(dependencies);
  }

  const controller = new AbortController();
  startSchedules(dependencies, controller.signal);
  await startSimulatedTraders(dependencies, controller.signal);
  await startTransferSimulators(dependencies, controller.signal);
  printAddresses();

  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP'] as const) {
    process.off(signal, exitAtOnce).on(signal, () => controller.abort());
  }
  await once(controller.signal, 'abort');
  await backend.exportData(EXPORT_DIRECTORY);
  await backend.stop();
  process.exit(0);
}

void main();
