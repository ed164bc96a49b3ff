import { fundAccount } from '../../../dev/accounts/fundAccount';
import { createCoinDepositEvent } from '../../../dev/transfers/depositEvents';
import { postTransferEvent } from '../../../dev/transfers/postTransferEvent';
import { createEmptyBalance } from '../../../domain/ledger/accounts';
import { getDocumentRef } from '../../../functions/src/core/firestore';
import { reconcileBalances } from '../../../functions/src/monitoring/reconcileBalances';
import { placeOrder } from '../../support/orderCommands';
import { setUpHostedExchange } from '../../support/setUpHostedExchange';
import {
  requestWithdrawal,
  startTransferExchange,
} from '../transfers/transferFixtures';

const exchange = setUpHostedExchange(startTransferExchange);

const createFundedUser = () =>
  exchange.createUser({ balances: { KRW: '100000000', BTC: '1' } });

async function runReconciliation() {
  await reconcileBalances(exchange.dependencies);
  const alerts = await exchange.readDocuments('alerts');
  return alerts.map(alert => alert.condition);
}

async function corruptBtcBalance() {
  const user = await createFundedUser();
  await exchange.updateDocument('balances', `${user.userId}_BTC`, {
    available: '1.00000001',
  });
  return user;
}

async function readPausedSymbols() {
  return (await exchange.staff.call('getMonitoringStatus', {})).pausedSymbols;
}

function resumeBtcWithdrawals() {
  return exchange.staff.call('setWithdrawalPause', {
    symbol: 'BTC',
    isPaused: false,
    reason: 'Corrected',
  });
}

describe('a consistent exchange', () => {
  it('raises no alert for open orders and pending transfers', async () => {
    const user = await createFundedUser();
    await placeOrder(user);
    await placeOrder(user, { side: 'sell', price: '99000000' });
    await requestWithdrawal(exchange, user);
    const deposit = await createCoinDepositEvent(
      exchange.dependencies,
      user,
      'BTC',
      '1',
    );
    await postTransferEvent(exchange, { ...deposit, confirmations: 1 });

    expect(await runReconciliation()).toEqual([]);
  });

  it('raises no alert during live trading', async () => {
    const buyer = await createFundedUser();
    const seller = await createFundedUser();
    const progress = { runCount: 0, tradeCount: 0 };
    const isFinished = () =>
      progress.runCount >= 10 && progress.tradeCount >= 10;
    const tradeUntilFinished = async () => {
      for (; !isFinished(); progress.tradeCount += 1) {
        await placeOrder(buyer, { qty: '0.0003' });
        await placeOrder(seller, { side: 'sell', qty: '0.0002' });
      }
    };
    const reconcileUntilFinished = async () => {
      for (; !isFinished(); progress.runCount += 1) {
        await reconcileBalances(exchange.dependencies);
      }
    };

    await Promise.all([tradeUntilFinished(), reconcileUntilFinished()]);

    expect(await exchange.readDocuments('alerts')).toEqual([]);
  });

  it('does not read entries again that a checkpoint covers', async () => {
    await createFundedUser();
    await runReconciliation();

    for (const { id } of await exchange.readDocuments('ledgerEntries')) {
      await exchange.deleteDocument('ledgerEntries', id);
    }

    expect(await runReconciliation()).toEqual([]);
  });
});

describe('a corrupted balance', () => {
  it('raises an alert that names the account and both amounts', async () => {
    const { userId } = await corruptBtcBalance();

    expect(await runReconciliation()).toMatchObject([
      {
        type: 'balance_mismatch',
        symbol: 'BTC',
        mismatches: [
          { userId, check: 'available', expected: '1', actual: '1.00000001' },
        ],
      },
    ]);
  });

  it('is mailed to staff once', async () => {
    await corruptBtcBalance();

    await runReconciliation();
    await runReconciliation();

    expect(await exchange.readDocuments('mailOutbox')).toMatchObject([
      {
        to: 'alerts@naru.example',
        subject: '[Naru alert] BTC balances do not reconcile',
      },
    ]);
  });

  it('keeps only that asset paused after the correction', async () => {
    const { userId } = await corruptBtcBalance();
    await runReconciliation();
    await exchange.updateDocument('balances', `${userId}_BTC`, {
      available: '1',
    });

    await runReconciliation();

    expect(await readPausedSymbols()).toEqual(['BTC']);
  });

  it('pauses again if staff resume without a correction', async () => {
    await corruptBtcBalance();
    await runReconciliation();
    await resumeBtcWithdrawals();
    expect(await readPausedSymbols()).toEqual([]);

    await runReconciliation();

    expect(await readPausedSymbols()).toEqual(['BTC']);
  });

  it('is found when the document was deleted', async () => {
    const { userId } = await createFundedUser();
    await runReconciliation();

    await exchange.deleteDocument('balances', `${userId}_BTC`);

    expect(await runReconciliation()).toMatchObject([
      { mismatches: [{ userId, expected: '1', actual: '0' }] },
    ]);
  });
});

it('finds a lock that no open order holds', async () => {
  const order = await placeOrder(await createFundedUser());

  await exchange.deleteDocument('orders', order.id);

  expect(await runReconciliation()).toMatchObject([
    { mismatches: [{ check: 'open_locks', expected: '0', actual: '950665' }] },
  ]);
});

describe('an account beyond the first rotating share', () => {
  beforeEach(async () => {
    const { firestore } = exchange.dependencies;
    const batch = firestore.batch();
    for (let index = 0; index < 200; index += 1) {
      const balance = createEmptyBalance({
        userId: `account${index % 20}`,
        symbol: `A${index}`,
      });
      batch.set(getDocumentRef(firestore, 'balances', balance.id), balance);
    }
    await batch.commit();
    await fundAccount(exchange.dependencies, 'user1', {
      balances: { BTC: '1' },
    });
    await exchange.updateDocument('balances', 'user1_BTC', { available: '2' });
  });

  it('is checked at once if it was recently active', async () => {
    expect(await runReconciliation()).toHaveLength(1);
  });

  it('is checked by the next run if it is idle', async () => {
    exchange.clock.advanceTime(3_600_000);

    expect(await runReconciliation()).toHaveLength(0);
    expect(await runReconciliation()).toHaveLength(1);
  });
});
