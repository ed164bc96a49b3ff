import type { Asset } from '../../../../domain/reference/types';
import {
  createWithdrawalSchema,
  type WithdrawalValues,
} from './withdrawalSchema';

const XRP = {
  symbol: 'XRP',
  network: 'xrpl',
  needsMemo: true,
  decimals: 6,
  minWithdraw: '1',
  withdrawFee: '1',
} as Asset;

const VALUES: WithdrawalValues = {
  destination: {
    address: 'raLnyR4PTuc5SgXGHqYA894a4eoKqoFwu',
    memo: '007',
    hasNoMemo: false,
  },
  destinationOwner: {
    type: 'own_wallet',
    providerName: 'Example',
    recipientName: '',
  },
  amount: '1,000',
};

function parseValues(overrides: Partial<WithdrawalValues> = {}) {
  return createWithdrawalSchema(XRP, '2000').safeParse({
    ...VALUES,
    ...overrides,
  });
}

function listIssues(overrides: Partial<WithdrawalValues>) {
  return parseValues(overrides).error?.issues.map(
    issue => `${issue.path.join('.')}: ${issue.message}`,
  );
}

it('turns the fields into a canonical request', () => {
  expect(parseValues().data).toEqual({
    symbol: 'XRP',
    address: 'raLnyR4PTuc5SgXGHqYA894a4eoKqoFwu',
    memo: '7',
    hasNoMemo: false,
    destinationOwner: { type: 'own_wallet' },
    amount: '1000',
  });
});

it.each([
  ['', 'amount_required'],
  ['1,5', 'amount_separator_ambiguous'],
  ['0.5', 'withdrawal_below_minimum'],
  ['1.0000001', 'transfer_amount_too_precise'],
  ['1999.000001', 'insufficient_funds'],
])('refuses the amount %j with %s', (amount, code) => {
  expect(listIssues({ amount })).toEqual([`amount: ${code}`]);
});

it('explains a refused payment URI at the address field', () => {
  const destination = { ...VALUES.destination, address: 'bitcoin:abc' };

  expect(listIssues({ destination })).toEqual([
    'destination.address: uri_other_asset',
  ]);
});

it('requires the recipient’s name for a provider', () => {
  const destinationOwner = {
    ...VALUES.destinationOwner,
    type: 'provider',
  } as const;

  expect(listIssues({ destinationOwner })).toEqual([
    'destinationOwner.recipientName: recipient_name_required',
  ]);
});
