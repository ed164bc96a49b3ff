import { generateAddress } from '../../../dev/addresses/generateAddress';
import { createBankDepositEvent } from '../../../dev/transfers/depositEvents';
import { postTransferEvent } from '../../../dev/transfers/postTransferEvent';
import { sendPayout } from '../../../dev/transfers/simulatedCustodian';
import type { RequestOf } from '../../../domain/contract';
import { HOUR_MS } from '../../../domain/time/duration';
import { setUpHostedExchange } from '../../support/setUpHostedExchange';
import type { TestUser } from '../../support/TestExchange';
import {
  BTC_WITHDRAWAL,
  requestWithdrawal,
  startTransferExchange,
} from './transferFixtures';

const XRP_WITHDRAWAL = {
  symbol: 'XRP',
  amount: '10',
  quotedFee: '1',
  address: generateAddress('xrpl', 'external'),
  memo: '1',
};

type Withdrawal = RequestOf<'quoteWithdrawal'> & { quotedFee?: string };

const exchange = setUpHostedExchange(() => startTransferExchange(20), {
  scope: 'file',
});

const createFundedUser = () =>
  exchange.createUser({ balances: { KRW: '50000000', BTC: '1', XRP: '100' } });

async function quoteReasons(
  user: TestUser,
  { quotedFee, ...request }: Withdrawal,
) {
  return (await user.call('quoteWithdrawal', request)).reviewReasons;
}

async function completeWithdrawal(user: TestUser, fields: Withdrawal) {
  const transfer = await requestWithdrawal(exchange, user, fields);
  await exchange.staff.call('approveWithdrawal', { transferId: transfer.id });
  await sendPayout(exchange, transfer);
}

it.each([
  ['10000000', []],
  ['10000001', ['large_amount']],
])('gives %s KRW the reasons %j', async (amount, expectedReasons) => {
  const transfer = await requestWithdrawal(exchange, await createFundedUser(), {
    amount,
  });

  expect(transfer.reviewReasons).toEqual(expectedReasons);
});

describe('the rolling total', () => {
  it.each([
    ['9000000', []],
    ['9000001', ['daily_total']],
  ])(
    'gives %s KRW after 1,000,000 KRW of coins the reasons %j',
    async (amount, expectedReasons) => {
      const user = await createFundedUser();
      await requestWithdrawal(exchange, user, BTC_WITHDRAWAL);

      expect(await quoteReasons(user, { symbol: 'KRW', amount })).toEqual(
        expectedReasons,
      );
    },
  );

  it.each([
    [23.9, ['daily_total']],
    [24, []],
  ])('after %d hours gives the reasons %j', async (hours, expectedReasons) => {
    const user = await createFundedUser();
    await requestWithdrawal(exchange, user, { amount: '10000000' });

    exchange.clock.advanceTime(hours * HOUR_MS);

    expect(await quoteReasons(user, { symbol: 'KRW', amount: '5000' })).toEqual(
      expectedReasons,
    );
  });
});

describe('an address', () => {
  it('stays new while its first withdrawal is only approved', async () => {
    const user = await createFundedUser();
    const { id } = await requestWithdrawal(exchange, user, BTC_WITHDRAWAL);
    await exchange.staff.call('approveWithdrawal', { transferId: id });

    expect(await quoteReasons(user, BTC_WITHDRAWAL)).toEqual(['new_address']);
  });

  it('is known in any spelling after a completed withdrawal', async () => {
    const user = await createFundedUser();
    await completeWithdrawal(user, BTC_WITHDRAWAL);
    const address = BTC_WITHDRAWAL.address.toUpperCase();

    expect(await quoteReasons(user, { ...BTC_WITHDRAWAL, address })).toEqual(
      [],
    );
  });

  it('is new to another user', async () => {
    await completeWithdrawal(await createFundedUser(), BTC_WITHDRAWAL);

    expect(
      await quoteReasons(await createFundedUser(), BTC_WITHDRAWAL),
    ).toEqual(['new_address']);
  });

  it('is new with another memo', async () => {
    const user = await createFundedUser();
    await completeWithdrawal(user, XRP_WITHDRAWAL);

    expect(await quoteReasons(user, XRP_WITHDRAWAL)).not.toContain(
      'new_address',
    );
    expect(
      await quoteReasons(user, { ...XRP_WITHDRAWAL, memo: '2' }),
    ).toContain('new_address');
  });
});

it.each([
  [71.9, ['new_address', 'recent_first_deposit']],
  [72, ['new_address']],
])(
  'gives a coin %d hours after the first won deposit the reasons %j',
  async (hours, expectedReasons) => {
    const user = await createFundedUser();
    await postTransferEvent(exchange, createBankDepositEvent(user, '10000'));
    exchange.clock.advanceTime(Math.round(hours * HOUR_MS));
    await postTransferEvent(exchange, createBankDepositEvent(user, '10000'));

    expect(await quoteReasons(user, BTC_WITHDRAWAL)).toEqual(expectedReasons);
  },
);

it('reviews an asset that has no price', async () => {
  expect(
    await quoteReasons(await createFundedUser(), XRP_WITHDRAWAL),
  ).toContain('no_price');
});
