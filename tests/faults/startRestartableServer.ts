import { readFileSync } from 'node:fs';
import path from 'node:path';
import { getLoopbackUrl } from '../../dev/environment/ports';
import { getPorts } from '../../dev/environment/processEnvironment';
import { forkServer } from '../support/serverProcess/forkServer';
import type { CrashPoint, FaultServerOptions } from './faultServer';

export type RestartableServer = Awaited<
  ReturnType<typeof startRestartableServer>
>;

/** Firestore would expire these itself, but would hold their locks a minute. */
async function rollBackOpenTransactions({
  projectId,
  openTransactionsFile,
}: FaultServerOptions) {
  const origin = getLoopbackUrl(getPorts().firestore);
  const transactionIds: string[] = JSON.parse(
    readFileSync(openTransactionsFile, 'utf8'),
  );
  await Promise.all(
    transactionIds.map(transaction =>
      fetch(
        `${origin}/v1/projects/${projectId}/databases/(default)/documents:rollback`,
        {
          method: 'POST',
          headers: { authorization: 'Bearer owner' },
          body: JSON.stringify({ transaction }),
        },
      ),
    ),
  );
}

export async function startRestartableServer(options: FaultServerOptions) {
  const startProcess = () =>
    forkServer<string>(path.join(__dirname, 'faultServer.ts'), options);
  let server = await startProcess();

  return {
    getUrl: () => server.ready,

    /** Resolves once the process has died at `crashPoint` and been replaced. */
    async crashAndRestart(crashPoint: CrashPoint): Promise<void> {
      server.child.send(crashPoint);
      const [exitCode, signal] = await server.exit;
      if (signal !== 'SIGKILL') {
        throw new Error(`The server exited by itself: exitCode=${exitCode}`);
      }
      await rollBackOpenTransactions(options);
      server = await startProcess();
    },

    async stop(): Promise<void> {
      server.child.kill();
      await server.exit;
    },
  };
}
