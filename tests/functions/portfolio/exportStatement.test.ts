import Papa from 'papaparse';
import { fundAccount } from '../../../dev/accounts/fundAccount';
import { generateAddress } from '../../../dev/addresses/generateAddress';
import { sendPayout } from '../../../dev/transfers/simulatedCustodian';
import { placeOrder } from '../../support/orderCommands';
import { setUpHostedExchange } from '../../support/setUpHostedExchange';
import { startHostedExchange } from '../../support/startHostedExchange';
import { submitWithdrawal } from '../../support/submitWithdrawal';
import type { TestSession } from '../../support/TestExchange';

/** In the future: a session must not be older than its Auth user. */
const MARCH_2 = {
  fromDate: '2047-03-02',
  toDate: '2047-03-02',
  language: 'en',
} as const;

const exchange = setUpHostedExchange(startHostedExchange);

beforeEach(async () => {
  exchange.clock.setTime(Date.parse('2047-03-02T10:00:00+09:00'));
});

async function readStatement(user: TestSession) {
  const { csv } = await user.call('exportStatement', MARCH_2);
  const [rows, totals] = csv
    .split('\r\n\r\n')
    .map(
      table => Papa.parse<Record<string, string>>(table, { header: true }).data,
    );
  return { rows, totals };
}

function depositKrwAt(userId: string, kstTime: string, amount: string) {
  const clock = { now: () => Date.parse(`${kstTime}+09:00`) };
  return fundAccount({ ...exchange.dependencies, clock }, userId, {
    balances: { KRW: amount },
  });
}

/** On the Reward plan, buys 0.01 BTC as taker and sells 0.004 as maker. */
async function arrangeTrades() {
  const user = await exchange.createUser({
    feePlanId: 'reward',
    balances: { KRW: '1000000' },
  });
  const counterparty = await exchange.createUser({ balances: { BTC: '1' } });
  await placeOrder(counterparty, {
    side: 'sell',
    price: '95000000',
    qty: '0.01',
  });
  await placeOrder(user, { side: 'buy', price: '95000000', qty: '0.01' });
  await placeOrder(user, { side: 'sell', price: '100000000', qty: '0.004' });
  await placeOrder(counterparty, {
    side: 'buy',
    price: '100000000',
    qty: '0.004',
  });
  return user;
}

it('lists each trade with its fee, rebate and realised P/L', async () => {
  const { rows } = await readStatement(await arrangeTrades());

  expect(rows).toMatchObject([
    { Type: 'Deposit', 'Won change': '1000000' },
    {
      Type: 'Buy',
      Fee: '1900',
      'Coin change': '0.01',
      'Won change': '-951900',
    },
    {
      Type: 'Sell',
      Fee: '600',
      'Rebate (KRW)': '80',
      'Coin change': '-0.004',
      'Won change': '399480',
      'Realised P/L (KRW)': '18640',
    },
  ]);
});

it('closes each asset at its ledger balance', async () => {
  const user = await arrangeTrades();
  await sendPayout(
    exchange,
    await submitWithdrawal(exchange, user, { symbol: 'KRW', amount: '100000' }),
  );

  const { totals } = await readStatement(user);

  expect(totals).toMatchObject([
    {
      'Totals by asset': 'BTC',
      'Closing balance': '0.006',
      'Realised P/L (KRW)': '18640',
    },
    {
      'Totals by asset': 'KRW',
      Withdrawal: '-101000',
      'Closing balance': '346580',
      'Fees included': '3500',
    },
  ]);
  expect((await exchange.readBalance(user, 'BTC')).available).toBe('0.006');
  expect((await exchange.readBalance(user, 'KRW')).available).toBe('346580');
});

it('cuts the period at midnight in Korea', async () => {
  const user = await exchange.createUser();
  await depositKrwAt(user.userId, '2047-03-01T23:59:59.999', '1');
  await depositKrwAt(user.userId, '2047-03-02T00:00:00.000', '20');
  await depositKrwAt(user.userId, '2047-03-02T23:59:59.999', '300');
  await depositKrwAt(user.userId, '2047-03-03T00:00:00.000', '4000');

  const { rows, totals } = await readStatement(user);

  expect(rows?.map(row => row['Time (KST)'])).toEqual([
    '2047-03-02 00:00:00',
    '2047-03-02 23:59:59',
  ]);
  expect(totals).toMatchObject([
    { 'Opening balance': '1', 'Closing balance': '321' },
  ]);
});

describe('an asset that did not change in the period', () => {
  it('opens and closes at the balance that it still has', async () => {
    const user = await exchange.createUser();
    await depositKrwAt(user.userId, '2047-03-01T12:00:00', '700');

    const { totals } = await readStatement(user);

    expect(totals).toMatchObject([
      { 'Opening balance': '700', 'Closing balance': '700' },
    ]);
  });

  it('leaves a later deposit out of its balance', async () => {
    const user = await exchange.createUser();
    await depositKrwAt(user.userId, '2047-03-01T12:00:00', '700');
    await depositKrwAt(user.userId, '2047-03-03T00:00:00', '4000');

    const { totals } = await readStatement(user);

    expect(totals).toMatchObject([
      { 'Opening balance': '700', 'Closing balance': '700' },
    ]);
  });

  it('is zero if its first deposit came later', async () => {
    const user = await exchange.createUser();
    await depositKrwAt(user.userId, '2047-03-03T00:00:00', '4000');

    const { totals } = await readStatement(user);

    expect(totals).toMatchObject([
      { 'Opening balance': '0', 'Closing balance': '0' },
    ]);
  });
});

it('leaves out a withdrawal that has not been sent', async () => {
  const user = await exchange.createUser({ balances: { KRW: '50000' } });
  await submitWithdrawal(exchange, user, { symbol: 'KRW', amount: '10000' });

  const { rows } = await readStatement(user);

  expect(rows).toMatchObject([{ Type: 'Deposit' }]);
});

it('keeps a memo that starts with = as text', async () => {
  const staff = await exchange.createUser({ role: 'staff' });
  const user = await exchange.createUser({ balances: { XLM: '10' } });
  const withdrawal = await submitWithdrawal(exchange, user, {
    symbol: 'XLM',
    amount: '5',
    address: generateAddress('stellar', 1),
    memo: '=CONCAT("월세",1)',
  });
  await staff.call('approveWithdrawal', { transferId: withdrawal.id });
  await sendPayout(exchange, withdrawal);

  const { rows } = await readStatement(user);

  expect(rows?.at(-1)?.['Memo or tag']).toBe(`'=CONCAT("월세",1)`);
});

it('starts a Korean statement with a byte order mark', async () => {
  const user = await exchange.createUser();

  const { csv } = await user.call('exportStatement', {
    ...MARCH_2,
    language: 'ko',
  });

  expect(csv).toMatch(/^\ufeff일시\(KST\),종류,자산,/);
});

it('accepts the earliest and latest calendar dates', async () => {
  const user = await exchange.createUser({ balances: { KRW: '1' } });

  await expect(
    user.call('exportStatement', {
      ...MARCH_2,
      fromDate: '0000-01-01',
      toDate: '9999-12-31',
    }),
  ).resolves.toMatchObject({ transferCount: 1 });
});

it('refuses a period that ends before it starts', async () => {
  const user = await exchange.createUser();

  await expect(
    user.call('exportStatement', { ...MARCH_2, toDate: '2047-03-01' }),
  ).rejects.toMatchObject({
    code: 'statement_period_inverted',
  });
});
