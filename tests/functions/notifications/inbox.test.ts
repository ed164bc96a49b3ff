import { DAY_MS } from '../../../domain/time/duration';
import { runTransaction } from '../../../functions/src/core/transaction';
import { addNotification } from '../../../functions/src/notifications/addNotification';
import { deleteExpiredNotifications } from '../../../functions/src/notifications/deleteExpiredNotifications';
import { setUpHostedExchange } from '../../support/setUpHostedExchange';
import { startHostedExchange } from '../../support/startHostedExchange';
import type { TestUser } from '../../support/TestExchange';

const exchange = setUpHostedExchange(startHostedExchange);
let user: TestUser;

beforeEach(async () => {
  user = await exchange.createUser();
});

function addFill(orderId: string, filledQty = '0.01') {
  return runTransaction(exchange.dependencies, scope =>
    addNotification(scope, user.userId, {
      type: 'order_fill',
      orderId,
      marketId: 'btc_krw',
      side: 'buy',
      filledQty,
      avgFillPrice: '95000000',
      isFullyFilled: false,
    }),
  );
}

const getFillId = (orderId: string) => `${user.userId}_order_fill_${orderId}`;

const readInbox = () => exchange.readDocuments('notifications');

it('keeps one row, with the latest totals, for an order with many fills', async () => {
  await addFill('order1', '0.01');
  await addFill('order1', '0.02');
  await addFill('order1', '0.03');

  expect(await readInbox()).toMatchObject([{ event: { filledQty: '0.03' } }]);
});

it('marks only the named row as read', async () => {
  await addFill('order1');
  await addFill('order2');

  await user.call('markInboxItemRead', { notificationId: getFillId('order1') });

  expect(await readInbox()).toMatchObject([
    { isRead: true },
    { isRead: false },
  ]);
});

it('marks every row as read', async () => {
  await addFill('order1');
  await addFill('order2');

  await user.call('markInboxRead', {});

  expect(await readInbox()).toMatchObject([{ isRead: true }, { isRead: true }]);
});

it('makes a read row unread when its order fills further', async () => {
  await addFill('order1', '0.01');
  await user.call('markInboxRead', {});

  await addFill('order1', '0.02');

  expect(await readInbox()).toMatchObject([{ isRead: false }]);
});

it("refuses to mark another user's row", async () => {
  await addFill('order1');
  const otherUser = await exchange.createUser();

  await expect(
    otherUser.call('markInboxItemRead', {
      notificationId: getFillId('order1'),
    }),
  ).rejects.toMatchObject({ code: 'not_found' });
});

it("leaves another user's rows unread when marking all", async () => {
  await addFill('order1');
  const otherUser = await exchange.createUser();

  await otherUser.call('markInboxRead', {});

  expect(await readInbox()).toMatchObject([{ isRead: false }]);
});

it('deletes only the rows older than 90 days', async () => {
  await addFill('order1');
  exchange.clock.advanceTime(2 * DAY_MS);
  await addFill('order2');
  exchange.clock.advanceTime(89 * DAY_MS);

  await deleteExpiredNotifications(exchange.dependencies);

  expect(await readInbox()).toMatchObject([{ id: getFillId('order2') }]);
});
