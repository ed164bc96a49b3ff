import { context } from 'esbuild';
import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';
import { getFunctionsBundleOptions } from '../../scripts/build/functionsBundleOptions';
import { DEV_PROJECT_ID } from '../environment/ports';
import { requireProgram } from '../environment/prerequisites';
import { getPorts } from '../environment/processEnvironment';
import { prepareEmulatorDirectory } from './prepareEmulatorDirectory';
import { startProcess } from './startProcess';

/** Starts Auth, Firestore and Functions; server code reloads when it changes. */
export async function startEmulators(extraArguments: string[] = []) {
  requireProgram('java');
  const firebase = requireProgram('firebase');

  const { directory, bundleFile } = await prepareEmulatorDirectory();
  const bundler = await context(
    getFunctionsBundleOptions('dev/server/functionsEntry.ts', bundleFile),
  );
  await bundler.rebuild();
  await bundler.watch();

  const env = {
    ...process.env,
    FUNCTIONS_DISCOVERY_TIMEOUT: '120',
    NODE_OPTIONS: `${process.env.NODE_OPTIONS ?? ''} --require "${require.resolve('./disableKeepAlive.js')}"`,
  };
  const emulators = startProcess(
    firebase,
    [
      'emulators:start',
      '--only=auth,firestore,functions',
      `--project=${DEV_PROJECT_ID}`,
      // One warm process runs all functions, instead of one process per call.
      `--inspect-functions=${getPorts().functionsInspector}`,
      ...extraArguments,
    ],
    {
      cwd: directory,
      env,
      logFile: path.join(directory, 'emulators.log'),
    },
  );
  await emulators.waitForOutput('All emulators ready');

  return {
    async exportData(dataDirectory: string) {
      await promisify(execFile)(
        firebase,
        [
          'emulators:export',
          dataDirectory,
          `--project=${DEV_PROJECT_ID}`,
          '--force',
        ],
        { cwd: directory, env },
      );
    },
    async stop() {
      await bundler.dispose();
      await emulators.stop();
    },
  };
}
