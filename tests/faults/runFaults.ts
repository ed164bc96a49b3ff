// Usage: [FAULTS_SEED=text] npm run test:faults [-- --short]
//
// Sends mixed commands to two server processes while they are killed, responses
// are dropped, transfer events repeat and SMTP is down. Then checks the data.
// The seed fixes the commands, but not how the two processes interleave them.
import '../support/silenceDebugLog';
import { once } from 'node:events';
import { mkdirSync } from 'node:fs';
import { createServer, type AddressInfo } from 'node:net';
import { parseArgs } from 'node:util';
import { LOOPBACK_HOST } from '../../dev/environment/ports';
import { createSeededRandom } from '../../dev/random/createSeededRandom';
import { startHostedExchange } from '../support/startHostedExchange';
import { findStoredViolations } from '../support/trading/findViolations';
import { readStoredRecords } from '../support/trading/tradingRecords';
import {
  createAcknowledgements,
  findAcknowledgementViolations,
  type FaultRecords,
} from './acknowledgements';
import type { FaultContext } from './faultContext';
import { LossyClient } from './LossyClient';
import { findUndetectedErrors } from './plantedErrors';
import { runLoad } from './runLoad';
import { startRestartableServer } from './startRestartableServer';

const FULL_LOAD = {
  traderCount: 8,
  commandsPerCall: 50,
  minCommandCount: 20_000,
  killCount: 10,
};
const SHORT_LOAD = {
  traderCount: 7,
  commandsPerCall: 25,
  minCommandCount: 500,
  killCount: 2,
};

const OUTPUT_DIRECTORY = 'build/faults';

/** Returns the URL of a server that closes every connection. */
async function startFailingSmtpServer(): Promise<string> {
  const server = createServer(socket => socket.destroy())
    .listen(0, LOOPBACK_HOST)
    .unref();
  await once(server, 'listening');
  return `smtp://${LOOPBACK_HOST}:${(server.address() as AddressInfo).port}`;
}

async function startServers(projectId: string) {
  const smtpUrl = await startFailingSmtpServer();
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  return Promise.all(
    ['first', 'second'].map(name =>
      startRestartableServer({
        projectId,
        smtpUrl,
        openTransactionsFile: `${OUTPUT_DIRECTORY}/${name}.json`,
      }),
    ),
  );
}

async function findFailures({ exchange, acknowledgements }: FaultContext) {
  const auditLog = await exchange.readDocuments('auditLog');
  const records: FaultRecords = {
    ...(await readStoredRecords(exchange)),
    users: await exchange.readDocuments('users'),
    unsentMailCount: (await exchange.readDocuments('mailOutbox')).length,
    auditedRecordIds: auditLog.flatMap(({ recordId }) => recordId ?? []),
  };
  console.log(
    `Checking: orderCount=${records.orders.length}, fillCount=${records.fills.length}, transferCount=${records.transfers.length}, reviewCount=${acknowledgements.reviewedTransferIds.length}, planSwitchCount=${acknowledgements.planSwitches.length}`,
  );
  const findViolations = (candidate: FaultRecords) => [
    ...findStoredViolations(candidate),
    ...findAcknowledgementViolations(candidate, acknowledgements),
  ];
  return [
    ...findViolations(records),
    ...findUndetectedErrors(records, findViolations),
  ];
}

async function main() {
  const { values } = parseArgs({ options: { short: { type: 'boolean' } } });
  const seed = process.env.FAULTS_SEED ?? '1';
  const exchange = await startHostedExchange();
  const servers = await startServers(exchange.projectId);
  const client = new LossyClient(servers, createSeededRandom(seed));
  const context = {
    exchange,
    client,
    acknowledgements: createAcknowledgements(),
    staff: await exchange.createUser({ role: 'staff' }),
  };

  await runLoad(context, servers, {
    seed,
    ...(values.short ? SHORT_LOAD : FULL_LOAD),
  });
  console.log('Retries by cause:', client.retryCounts);
  const failures = await findFailures(context);
  if (failures.length > 0) {
    console.error(failures.join('\n'));
    process.exitCode = 1;
  } else {
    console.log('No violation, and every planted error was reported.');
  }

  await Promise.all(servers.map(server => server.stop()));
  await exchange.stop();
}

void main();
