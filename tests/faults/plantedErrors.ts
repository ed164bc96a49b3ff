import { addAmounts } from '../../domain/money/decimal';
import type { FaultRecords } from './acknowledgements';

interface PlantedError {
  /** The start of the violation that the checker must report. */
  expectedViolation: string;
  plantError(records: FaultRecords): Partial<FaultRecords>;
}

function changeFirstMatch<Item>(
  items: Item[],
  isMatch: (item: Item) => boolean,
  getChange: (item: Item) => Partial<Item>,
): Item[] {
  const match = items.find(isMatch);
  return items.map(item =>
    item === match ? { ...item, ...getChange(item) } : item,
  );
}

function addOneKrw({ balances }: FaultRecords) {
  return {
    balances: changeFirstMatch(
      balances,
      ({ symbol }) => symbol === 'KRW',
      ({ available }) => ({ available: addAmounts(available, '1') }),
    ),
  };
}

const PLANTED_ERRORS: PlantedError[] = [
  {
    expectedViolation: 'A balance differs from a replay',
    plantError: addOneKrw,
  },
  { expectedViolation: 'An asset is not conserved', plantError: addOneKrw },
  {
    expectedViolation: 'An order is not stored exactly once',
    plantError: ({ orders }) => ({ orders: orders.slice(1) }),
  },
  {
    expectedViolation: 'Deposits are not credited exactly once',
    plantError: ({ ledgerEntries }) => ({
      ledgerEntries: ledgerEntries.concat(
        ledgerEntries.find(({ cause }) => cause.type === 'deposit') ?? [],
      ),
    }),
  },
  {
    expectedViolation: 'A locked amount differs',
    plantError: ({ orders }) => ({
      orders: changeFirstMatch(
        orders,
        ({ isOpen }) => isOpen,
        () => ({ lockedAmount: '0' }),
      ),
    }),
  },
  {
    expectedViolation: 'A book is crossed',
    plantError: ({ orders }) => ({
      orders: changeFirstMatch(
        orders,
        ({ side, bookPriority }) =>
          side === 'sell' && bookPriority !== undefined,
        () => ({ price: '0.01' }),
      ),
    }),
  },
];

/** Plants each error in a copy of `records`; returns those that go unreported. */
export function findUndetectedErrors(
  records: FaultRecords,
  findViolations: (records: FaultRecords) => string[],
): string[] {
  return PLANTED_ERRORS.filter(
    ({ expectedViolation, plantError }) =>
      !findViolations({ ...records, ...plantError(records) }).some(violation =>
        violation.startsWith(expectedViolation),
      ),
  ).map(
    ({ expectedViolation }) =>
      `A planted error went unreported: expectedViolation=${expectedViolation}`,
  );
}
