import { spawn, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync, openSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { waitUntil } from '../environment/waitUntil';

const START_TIMEOUT_MS = 240_000;

interface ProcessOptions extends Pick<SpawnOptions, 'cwd' | 'env'> {
  logFile: string;
}

/** Starts a child whose output goes to `logFile`. */
export function startProcess(
  command: string,
  commandArguments: string[],
  { logFile, ...spawnOptions }: ProcessOptions,
) {
  mkdirSync(path.dirname(logFile), { recursive: true });
  const log = openSync(logFile, 'w');
  // Its own process group keeps Ctrl-C from it, so that this process can
  // export the emulators' data before it stops them.
  const child = spawn(command, commandArguments, {
    ...spawnOptions,
    detached: true,
    stdio: ['ignore', log, log],
  });
  const isRunning = () => child.exitCode === null && child.signalCode === null;
  process.once('exit', () => child.kill('SIGINT'));

  return {
    async waitForOutput(text: string) {
      const hasOutput = () => {
        if (!isRunning()) {
          throw new Error(
            `${path.basename(command)} exited: exitCode=${child.exitCode}, logFile=${logFile}`,
          );
        }
        return readFileSync(logFile, 'utf8').includes(text);
      };
      await waitUntil(
        `${logFile} contains "${text}"`,
        hasOutput,
        START_TIMEOUT_MS,
      );
    },
    async stop() {
      if (isRunning()) {
        child.kill('SIGINT');
        await once(child, 'exit');
      }
    },
  };
}
