import { randomUUID } from 'node:crypto';
import { FakeClock } from '../../dev/fakes/FakeClock';
import {
  DEV_SETTINGS,
  createDevDependencies,
} from '../../dev/server/createDevDependencies';
import { startFunctionsHost } from '../../dev/server/startFunctionsHost';
import type {
  ServerDependencies,
  ServerSettings,
} from '../../functions/src/core/dependencies';
import { installReferenceData } from '../../functions/src/setup/installReferenceData';
import { clearFirestore } from './clearFirestore';
import { TestExchange } from './TestExchange';

interface HostedExchangeOptions extends Partial<
  Pick<ServerDependencies, 'logger' | 'mailTransport'>
> {
  settings?: Partial<ServerSettings>;
}

export type HostedExchange = Awaited<ReturnType<typeof startHostedExchange>>;

/**
 * Starts an exchange that has a database of its own, holding only reference
 * data. Its functions run concurrently in this process, on a fake clock.
 */
export async function startHostedExchange(options: HostedExchangeOptions = {}) {
  const projectId = `demo-test-${randomUUID().slice(0, 8)}`;
  const clock = new FakeClock();
  const dependencies = {
    ...createDevDependencies(projectId),
    ...options,
    clock,
    settings: { ...DEV_SETTINGS, ...options.settings },
  };
  await installReferenceData(dependencies.firestore);
  const host = await startFunctionsHost(dependencies);

  return Object.assign(new TestExchange(dependencies, host.url), {
    projectId,
    clock,
    async stop() {
      await host.stop();
      await dependencies.firestore.terminate();
      await clearFirestore(projectId);
    },
  });
}
