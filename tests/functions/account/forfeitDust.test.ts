import { issueMfaCode } from '../../../dev/accounts/issueMfaCode';
import { setUpHostedExchange } from '../../support/setUpHostedExchange';
import { startHostedExchange } from '../../support/startHostedExchange';
import type { TestUser } from '../../support/TestExchange';
import { WRONG_CODE } from '../auth/authFixtures';

const KRW_DUST = { symbol: 'KRW', amount: '420' };
const idempotencyKey = 'forfeit-key-1';

const exchange = setUpHostedExchange(startHostedExchange);
let user: TestUser;

beforeEach(async () => {
  user = await exchange.createUser({
    balances: { KRW: '420', XRP: '0.3', BTC: '0.001' },
  });
});

async function forfeitBalances(...balances: (typeof KRW_DUST)[]) {
  const mfaCode = await issueMfaCode(exchange.dependencies, user);
  return user.call('forfeitDust', { idempotencyKey, balances, mfaCode });
}

it('moves dust to the exchange in a ledger entry', async () => {
  await forfeitBalances(KRW_DUST);

  expect(
    await exchange.readDocuments('ledgerEntries', [
      'balanceIds',
      'array-contains',
      'exchange-dust_KRW',
    ]),
  ).toMatchObject([
    {
      cause: { type: 'dust_forfeit' },
      postings: [
        { userId: user.userId, availableChange: '-420', totalAfter: '0' },
        { userId: 'exchange-dust', availableChange: '420' },
      ],
    },
  ]);
});

it('leaves dust that the request does not name', async () => {
  await forfeitBalances(KRW_DUST);

  expect(await exchange.readBalance(user, 'XRP')).toMatchObject({
    available: '0.3',
  });
});

it.each([
  ['a balance that can be withdrawn', [{ symbol: 'BTC', amount: '0.001' }]],
  ['an amount other than the balance', [{ symbol: 'KRW', amount: '400' }]],
  ['one balance named twice', [KRW_DUST, KRW_DUST]],
])('refuses %s', async (_, balances) => {
  await expect(forfeitBalances(...balances)).rejects.toMatchObject({
    code: 'dust_balance_changed',
  });
});

it('needs a correct code', async () => {
  const request = { idempotencyKey, balances: [KRW_DUST], mfaCode: WRONG_CODE };

  await expect(user.call('forfeitDust', request)).rejects.toMatchObject({
    code: 'mfa_code_wrong',
  });
});

it('answers a repeat before checking its code', async () => {
  await forfeitBalances(KRW_DUST);
  const request = { idempotencyKey, balances: [KRW_DUST], mfaCode: WRONG_CODE };

  await expect(user.call('forfeitDust', request)).resolves.toEqual({});
});

it('refuses the same key with other balances', async () => {
  await forfeitBalances(KRW_DUST);

  await expect(
    forfeitBalances({ symbol: 'XRP', amount: '0.3' }),
  ).rejects.toMatchObject({ code: 'idempotency_key_reused' });
});
