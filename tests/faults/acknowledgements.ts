import type { User } from '../../domain/auth/types';
import { getBalanceId, isExchangeAccount } from '../../domain/ledger/accounts';
import { Decimal } from '../../domain/money/decimal';
import type { Order } from '../../domain/trading/types';
import type { Transfer } from '../../domain/transfers/types';
import { compareSums, type KeyedAmount } from '../support/trading/compareSums';
import type { StoredRecords } from '../support/trading/tradingRecords';

/** `id` is that of a user or of an order. */
type PlanAssignment = Pick<User | Order, 'id' | 'feePlanId'>;

/** What the servers told the clients. */
export interface Acknowledgements {
  /** One for each place or amend command that stored an order. */
  createdOrders: Order[];
  /** The replies to cancel commands. */
  finishedOrders: Order[];
  /** By balance id. */
  deposits: KeyedAmount[];
  withdrawals: Pick<Transfer, 'id' | 'state'>[];
  /** The withdrawals that staff approved or rejected. */
  reviewedTransferIds: string[];
  /** Oldest first. */
  planSwitches: PlanAssignment[];
  /** Each created order, with the plan that its user had last been told. */
  orderPlans: PlanAssignment[];
}

export interface FaultRecords extends StoredRecords {
  users: User[];
  unsentMailCount: number;
  /** The `recordId` of each audit log entry. */
  auditedRecordIds: string[];
}

export function createAcknowledgements(): Acknowledgements {
  return {
    createdOrders: [],
    finishedOrders: [],
    deposits: [],
    withdrawals: [],
    reviewedTransferIds: [],
    planSwitches: [],
    orderPlans: [],
  };
}

function compareKeys(
  description: string,
  stored: string[],
  acknowledged: string[],
) {
  const toCounts = (keys: string[]) => keys.map((key): KeyedAmount => [key, 1]);
  return compareSums(description, toCounts(stored), toCounts(acknowledged));
}

function checkOrdersStoredOnce(
  { orders, ledgerEntries }: FaultRecords,
  { createdOrders }: Acknowledgements,
) {
  return [
    ...compareKeys(
      'An order is not stored exactly once',
      orders.map(({ id }) => id),
      createdOrders.map(({ id }) => id),
    ),
    ...compareKeys(
      'An order has not locked its funds exactly once',
      ledgerEntries.flatMap(({ cause }) =>
        cause.type === 'order_lock' ? cause.orderId : [],
      ),
      createdOrders
        .filter(({ state }) => state !== 'rejected')
        .map(({ id }) => id),
    ),
  ];
}

function checkOrderProgress(
  { orders }: FaultRecords,
  { createdOrders, finishedOrders }: Acknowledgements,
) {
  const storedOrders = new Map(orders.map(order => [order.id, order]));
  return [...createdOrders, ...finishedOrders]
    .filter(({ id, isOpen, state, filledQty }) => {
      const stored = storedOrders.get(id);
      return isOpen
        ? new Decimal(filledQty).gt(stored?.filledQty ?? 0)
        : stored?.state !== state || stored.filledQty !== filledQty;
    })
    .map(({ id }) => `An order contradicts its acknowledged state: id=${id}`);
}

function checkDeposits(
  { ledgerEntries }: FaultRecords,
  { deposits }: Acknowledgements,
) {
  const credits = ledgerEntries
    .filter(({ cause }) => cause.type === 'deposit')
    .flatMap(({ postings }) => postings)
    .filter(({ userId }) => !isExchangeAccount(userId))
    .map((posting): KeyedAmount => [
      getBalanceId(posting),
      posting.availableChange,
    ]);
  return compareSums(
    'Deposits are not credited exactly once',
    credits,
    deposits,
  );
}

function checkWithdrawals(
  { transfers }: FaultRecords,
  { withdrawals }: Acknowledgements,
) {
  const getKey = ({ id, state }: Pick<Transfer, 'id' | 'state'>) =>
    `${id}.${state}`;
  return compareKeys(
    'A withdrawal is not stored exactly once in its acknowledged state',
    transfers.filter(({ direction }) => direction === 'withdrawal').map(getKey),
    withdrawals.map(getKey),
  );
}

function checkReviews(
  { auditedRecordIds }: FaultRecords,
  { reviewedTransferIds }: Acknowledgements,
) {
  return compareKeys(
    'A review is not in the audit log exactly once',
    auditedRecordIds,
    reviewedTransferIds,
  );
}

const getPlanKey = ({ id, feePlanId }: PlanAssignment) => `${id}.${feePlanId}`;

function checkPlanSwitches(
  { users }: FaultRecords,
  { planSwitches }: Acknowledgements,
) {
  const latestSwitches = new Map(
    planSwitches.map(planSwitch => [planSwitch.id, planSwitch]),
  );
  return compareKeys(
    'A fee plan differs from its last acknowledged switch',
    users.filter(user => user.feePlanChangedAt !== undefined).map(getPlanKey),
    [...latestSwitches.values()].map(getPlanKey),
  );
}

function checkOrderPlans(
  { orders }: FaultRecords,
  { orderPlans }: Acknowledgements,
) {
  return compareKeys(
    'An order is not on the plan that was in force at its placement',
    orders.map(getPlanKey),
    orderPlans.map(getPlanKey),
  );
}

/** Each withdrawal sends one mail, and SMTP is down throughout. */
function checkUnsentMail(
  { unsentMailCount }: FaultRecords,
  { withdrawals }: Acknowledgements,
) {
  return compareSums(
    'Mail is not queued exactly once',
    [['mailOutbox', unsentMailCount]],
    [['mailOutbox', withdrawals.length]],
  );
}

export function findAcknowledgementViolations(
  records: FaultRecords,
  acknowledgements: Acknowledgements,
): string[] {
  return [
    checkOrdersStoredOnce,
    checkOrderProgress,
    checkDeposits,
    checkWithdrawals,
    checkReviews,
    checkPlanSwitches,
    checkOrderPlans,
    checkUnsentMail,
  ].flatMap(check => check(records, acknowledgements));
}
