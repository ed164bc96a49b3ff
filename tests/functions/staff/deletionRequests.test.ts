import { fundAccount } from '../../../dev/accounts/fundAccount';
import {
  startHostedExchange,
  type HostedExchange,
} from '../../support/startHostedExchange';
import type { TestUser } from '../../support/TestExchange';

let exchange: HostedExchange;
let staff: TestUser;
let user: TestUser;

beforeEach(async () => {
  exchange = await startHostedExchange();
  staff = await exchange.createUser({ role: 'staff' });
  user = await exchange.createUser({ deletionRequestedAt: Date.now() });
});

afterEach(() => exchange.stop());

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
