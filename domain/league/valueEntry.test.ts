import { valueEntry, type CompletedTransfer } from './valueEntry';

const JOINED_AT = Date.parse('2027-01-08T03:00:00Z');
const ENTRY = {
  joinedAt: JOINED_AT,
  joinValueKrw: '1000000',
  joinTransferIds: ['inJoinValue'],
};
const LAST_PRICES = { BTC: '100000000' };

function getNetDeposits(fields: Partial<CompletedTransfer>) {
  const transfer: CompletedTransfer = {
    id: 'transfer1',
    direction: 'deposit',
    symbol: 'BTC',
    amount: '0.01',
    valueKrw: '950000',
    completedAt: JOINED_AT + 1000,
    ...fields,
  };
  const account = { holdings: [], transfers: [transfer] };
  return valueEntry(ENTRY, account, LAST_PRICES).netDepositsKrw;
}

it('values available and locked funds at the last price', () => {
  const holdings = [
    { symbol: 'KRW', available: '100000', locked: '50000' },
    { symbol: 'BTC', available: '0.004', locked: '0.006' },
  ];

  const figures = valueEntry(ENTRY, { holdings, transfers: [] }, LAST_PRICES);

  expect(figures.currentValueKrw).toBe('1150000');
});

it('counts a coin deposit at its value at completion', () => {
  expect(getNetDeposits({})).toBe('950000');
});

it('counts a withdrawal as negative', () => {
  expect(getNetDeposits({ direction: 'withdrawal' })).toBe('-950000');
});

it('uses the last price for a coin that had none at completion', () => {
  expect(getNetDeposits({ valueKrw: undefined })).toBe('1000000');
});

it('ignores a transfer completed an hour before joining', () => {
  expect(getNetDeposits({ completedAt: JOINED_AT - 3_600_000 })).toBe('0');
});

it('ignores a transfer that the join value contains', () => {
  expect(getNetDeposits({ id: 'inJoinValue' })).toBe('0');
});

it('counts a transfer that started before the join and committed after', () => {
  expect(getNetDeposits({ completedAt: JOINED_AT - 50 })).toBe('950000');
});
