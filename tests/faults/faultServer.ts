// One instance of the functions, forked by startRestartableServer. A message
// from the parent makes it SIGKILL itself in the middle of a transaction.
import '../support/silenceDebugLog';
import { writeFileSync } from 'node:fs';
import { createTransport } from 'nodemailer';
import { createDevDependencies } from '../../dev/server/createDevDependencies';
import { startFunctionsHost } from '../../dev/server/startFunctionsHost';
import { deliverDueMail } from '../../functions/src/mail/deliverMail';
import {
  createObservedFirestore,
  type FirestoreObserver,
} from '../support/serverProcess/createObservedFirestore';
import { receiveServerOptions } from '../support/serverProcess/forkServer';

export interface FaultServerOptions {
  projectId: string;
  smtpUrl: string;
  /** Receives the ids of the transactions that a crash leaves open, as JSON. */
  openTransactionsFile: string;
}

/** After a commit, the callers have not been answered yet. */
export type CrashPoint = 'before_commit' | 'after_commit';

/** Skips the small commits that move no money, such as a mail lease. */
const MIN_CRASH_WRITE_COUNT = 4;

const MAIL_INTERVAL_MS = 5000;

/** A failed request has no response, so it is pending only for this long. */
const PENDING_BEGIN_TIMEOUT_MS = 5000;

const options = receiveServerOptions<FaultServerOptions>();
const openTransactionIds = new Set<string>();
/** Requests that begin a transaction whose id has not arrived yet. */
const pendingBegins = new Set<object>();
let armedCrashPoint: CrashPoint | undefined;

/** A pending begin defers the crash, because a rollback needs its id. */
function crashIfArmed(crashPoint: CrashPoint, writeCount: number): void {
  if (
    armedCrashPoint === crashPoint &&
    writeCount >= MIN_CRASH_WRITE_COUNT &&
    pendingBegins.size === 0
  ) {
    writeFileSync(
      options.openTransactionsFile,
      JSON.stringify([...openTransactionIds]),
    );
    process.kill(process.pid, 'SIGKILL');
  }
}

const toBase64 = (bytes: Uint8Array) => Buffer.from(bytes).toString('base64');

const observeCall: FirestoreObserver = (methodName, request) => {
  const { transaction, newTransaction, writes = [] } = request;
  crashIfArmed('before_commit', writes.length);
  if (newTransaction) {
    pendingBegins.add(request);
    setTimeout(() => pendingBegins.delete(request), PENDING_BEGIN_TIMEOUT_MS);
  }
  return response => {
    if (response.transaction?.length) {
      pendingBegins.delete(request);
      openTransactionIds.add(toBase64(response.transaction));
    }
    if (transaction && ['Commit', 'Rollback'].includes(methodName)) {
      openTransactionIds.delete(toBase64(transaction));
    }
    crashIfArmed('after_commit', writes.length);
  };
};

async function main() {
  const dependencies = {
    ...createDevDependencies(options.projectId),
    firestore: createObservedFirestore(options.projectId, observeCall),
    mailTransport: createTransport(options.smtpUrl),
    // Every mail attempt logs a warning.
    logger: { warn() {}, error: console.error },
  };
  process.on('message', (crashPoint: CrashPoint) => {
    armedCrashPoint = crashPoint;
  });
  setInterval(
    () => deliverDueMail(dependencies).catch(console.error),
    MAIL_INTERVAL_MS,
  );
  process.send?.((await startFunctionsHost(dependencies)).url);
}

void main();
