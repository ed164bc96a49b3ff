import { fundAccount } from '../../../dev/accounts/fundAccount';
import { placeOrder } from '../../support/orderCommands';
import { setUpHostedExchange } from '../../support/setUpHostedExchange';
import { startHostedExchange } from '../../support/startHostedExchange';
import { submitWithdrawal } from '../../support/submitWithdrawal';
import type { TestUser } from '../../support/TestExchange';

const exchange = setUpHostedExchange(startHostedExchange);
let staff: TestUser;
let user: TestUser;

beforeEach(async () => {
  staff = await exchange.createUser({ role: 'staff' });
  user = await exchange.createUser({ deletionRequestedAt: Date.now() });
});

it('lists only the accounts that asked for deletion', async () => {
  const { items } = await staff.call('listDeletionRequests', {});

  expect(items).toMatchObject([{ id: user.userId }]);
});

it('shows a deposit that arrived after the request', async () => {
  await fundAccount(exchange.dependencies, user.userId, {
    balances: { XRP: '25' },
  });

  const { items } = await staff.call('listDeletionRequests', {});

  expect(items[0]?.obstacles.balances).toMatchObject([
    { symbol: 'XRP', amount: '25' },
  ]);
});

it('gives each account only its own obstacles', async () => {
  const trader = await exchange.createUser({ balances: { KRW: '2000000' } });
  await placeOrder(trader);
  await submitWithdrawal(exchange, trader, { symbol: 'KRW', amount: '10000' });
  await exchange.updateDocument('users', trader.userId, {
    deletionRequestedAt: Date.now(),
  });

  const { items } = await staff.call('listDeletionRequests', {});

  expect(items.map(item => item.obstacles)).toEqual([
    { balances: [], openOrderCount: 0, pendingTransferCount: 0 },
    {
      balances: [{ symbol: 'KRW', amount: '2000000', isDust: false }],
      openOrderCount: 1,
      pendingTransferCount: 1,
    },
  ]);
});

it('lists a full page, whose user ids must fit one `in` filter', async () => {
  await Promise.all(
    Array.from({ length: 30 }, () =>
      exchange.createUser({ deletionRequestedAt: Date.now() }),
    ),
  );

  const { items } = await staff.call('listDeletionRequests', {});

  expect(items).toHaveLength(25);
});

it('removes a closed account from the queue', async () => {
  await staff.call('closeCustomerAccount', { userId: user.userId });

  expect(await staff.call('listDeletionRequests', {})).toEqual({ items: [] });
});

it('logs a closure without the e-mail address of the customer', async () => {
  await staff.call('closeCustomerAccount', { userId: user.userId });

  const { items } = await staff.call('listAuditEntries', {});

  expect(items).toMatchObject([{ userId: user.userId, staffId: staff.userId }]);
  expect(JSON.stringify(items)).not.toContain(user.email);
});

it('releases the bank account of a closed account', async () => {
  await staff.call('closeCustomerAccount', { userId: user.userId });

  expect(
    await exchange.readDocuments('bankAccountClaims', [
      'userId',
      '==',
      user.userId,
    ]),
  ).toEqual([]);
});

it('refuses to close the account of the caller', async () => {
  await expect(
    staff.call('closeCustomerAccount', { userId: staff.userId }),
  ).rejects.toMatchObject({ code: 'own_account' });
});
