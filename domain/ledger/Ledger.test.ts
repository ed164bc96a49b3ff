import { CUSTODY_ACCOUNT_ID, createEmptyBalance } from './accounts';
import { Ledger } from './Ledger';
import type { Balance, BalanceChange } from './types';

const userEth = { userId: 'user1', symbol: 'ETH' };
const custodyEth = { userId: CUSTODY_ACCOUNT_ID, symbol: 'ETH' };

function createLedger(userBalance: Partial<Balance> = {}) {
  return new Ledger(2000, [
    { ...createEmptyBalance(userEth), ...userBalance },
    createEmptyBalance(custodyEth),
  ]);
}

function postChanges(ledger: Ledger, ...changes: BalanceChange[]) {
  const cause = { type: 'deposit', transferId: 'transfer1' } as const;
  return ledger.postEntry({ id: 'entry1', cause, changes });
}

it('records the running balance on each posting', () => {
  const ledger = createLedger({ available: '1', locked: '0.5' });

  const entry = postChanges(
    ledger,
    { ...userEth, available: '2' },
    { ...custodyEth, available: '-2' },
  );

  expect(entry.postings.map(posting => posting.totalAfter)).toEqual([
    '3.5',
    '-2',
  ]);
});

it('throws on an entry that does not sum to zero', () => {
  expect(() =>
    postChanges(createLedger(), { ...userEth, available: '0.00000001' }),
  ).toThrow('symbol=ETH, sum=0.00000001');
});

it('throws on an entry that changes one balance twice', () => {
  expect(() =>
    postChanges(
      createLedger({ available: '1' }),
      { ...userEth, available: '-1' },
      { ...userEth, locked: '1' },
    ),
  ).toThrow('must change each balance once');
});

it('changes no balance when an entry would overdraw a user', () => {
  const ledger = createLedger({ available: '1' });

  expect(() =>
    postChanges(
      ledger,
      { ...custodyEth, available: '2' },
      { ...userEth, available: '-2' },
    ),
  ).toThrow('available=-1');
  expect(ledger.getChangedBalances()).toEqual([]);
});

it('leaves a lock out of the asset history', () => {
  const ledger = createLedger({ available: '1' });

  const entry = postChanges(ledger, {
    ...userEth,
    available: '-1',
    locked: '1',
  });

  expect(entry.changedTotalBalanceIds).toEqual([]);
});

it('increases the sequence when the clock is behind the balance', () => {
  const ledger = createLedger({ available: '1', sequence: 9_000_000 });

  const entry = postChanges(ledger, {
    ...userEth,
    available: '-1',
    locked: '1',
  });

  expect(entry.sequence).toBe(9_000_001);
});
