import {
  EMPTY_CHECKPOINT,
  advanceCheckpoint,
  findMismatches,
  type BalanceSnapshot,
} from './reconcileBalance';

const KEY = { userId: 'user1', symbol: 'KRW' };

function createPosting(
  userId: string,
  availableChange: string,
  lockedChange = '0',
) {
  return {
    userId,
    symbol: 'KRW',
    availableChange,
    lockedChange,
    totalAfter: '0',
  };
}

describe('advanceCheckpoint', () => {
  it("adds only the balance's own postings", () => {
    const entries = [
      {
        sequence: 1,
        postings: [
          createPosting('user1', '1000'),
          createPosting('user2', '-1000'),
        ],
      },
      { sequence: 2, postings: [createPosting('user1', '-300', '300')] },
    ];

    expect(advanceCheckpoint(EMPTY_CHECKPOINT, KEY, entries)).toEqual({
      available: '700',
      locked: '300',
      imbalance: '0',
      sequence: 2,
    });
  });

  it('does not let two unbalanced entries cancel out', () => {
    const entries = [
      { sequence: 1, postings: [createPosting('user1', '5')] },
      { sequence: 2, postings: [createPosting('user1', '-5')] },
    ];

    expect(advanceCheckpoint(EMPTY_CHECKPOINT, KEY, entries).imbalance).toBe(
      '10',
    );
  });
});

describe('findMismatches', () => {
  const snapshot: BalanceSnapshot = {
    balance: { ...KEY, available: '700', locked: '300' },
    ledgerSums: {
      available: '700',
      locked: '300',
      imbalance: '0',
      sequence: 2,
    },
    openOrders: [
      { marketId: 'btc_krw', side: 'buy', lockedAmount: '100' },
      { marketId: 'btc_krw', side: 'sell', lockedAmount: '7' },
    ],
    pendingTransfers: [
      { symbol: 'KRW', direction: 'withdrawal', amount: '150', fee: '50' },
      { symbol: 'BTC', direction: 'withdrawal', amount: '9', fee: '1' },
    ],
  };

  it('accepts a lock that equals open buys plus withdrawals and their fees', () => {
    expect(findMismatches(snapshot)).toEqual([]);
  });

  it('finds an available amount that the ledger does not explain', () => {
    const balance = { ...snapshot.balance, available: '701' };

    expect(findMismatches({ ...snapshot, balance })).toEqual([
      { ...KEY, check: 'available', expected: '700', actual: '701' },
    ]);
  });

  it('finds a lock that no order holds', () => {
    expect(findMismatches({ ...snapshot, openOrders: [] })).toEqual([
      { ...KEY, check: 'open_locks', expected: '200', actual: '300' },
    ]);
  });

  it('finds an unbalanced entry', () => {
    const ledgerSums = { ...snapshot.ledgerSums, imbalance: '5' };

    expect(findMismatches({ ...snapshot, ledgerSums })).toEqual([
      { ...KEY, check: 'entry_sum', expected: '0', actual: '5' },
    ]);
  });
});
