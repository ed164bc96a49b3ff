import { execFile } from 'node:child_process';
import { readFile } from 'node:fs/promises';
import { promisify } from 'node:util';
import { createBankDepositEvent } from '../../../dev/transfers/depositEvents';
import { postTransferEvent } from '../../../dev/transfers/postTransferEvent';
import { signEvent } from '../../../functions/src/transfers/events/eventSignature';
import { setUpHostedExchange } from '../../support/setUpHostedExchange';
import { startTransferExchange } from './transferFixtures';

const BODY = JSON.stringify({ type: 'payout_poll', symbols: ['BTC'] });

const exchange = setUpHostedExchange(() => startTransferExchange(20), {
  scope: 'file',
});

async function postSignedBody({
  secret = exchange.dependencies.settings.transferEventSecret,
  ageSeconds = 0,
  body = BODY,
  headers = {},
}) {
  const timestamp = String(
    Math.floor(exchange.clock.now() / 1000) - ageSeconds,
  );
  const response = await fetch(
    `${exchange.functionsUrl}/receiveTransferEvent`,
    {
      method: 'POST',
      headers: {
        'content-type': 'application/json',
        'x-naru-timestamp': timestamp,
        'x-naru-signature': signEvent(secret, { timestamp, body: BODY }),
        ...headers,
      },
      body,
    },
  );
  return response.status;
}

it('accepts a signature that is 4 minutes old', async () => {
  expect(await postSignedBody({ ageSeconds: 240 })).toBe(200);
});

it.each([
  ['another secret', { secret: 'another-secret' }],
  ['a changed body', { body: BODY.replace('BTC', 'ETH') }],
  ['a timestamp over 5 minutes old', { ageSeconds: 301 }],
  ['a timestamp 6 minutes ahead', { ageSeconds: -360 }],
  ['an empty signature', { headers: { 'x-naru-signature': '' } }],
])('answers 401 to %s', async (_, options) => {
  expect(await postSignedBody(options)).toBe(401);
});

it('answers 400 to a body that is not JSON', async () => {
  expect(
    await postSignedBody({ headers: { 'content-type': 'text/plain' } }),
  ).toBe(400);
});

it.each(['1e6', '-5000', '5000.5', '0'])(
  'names the field for the won amount %s',
  async amount => {
    await expect(
      postTransferEvent(exchange, createBankDepositEvent({}, amount)),
    ).rejects.toMatchObject({ details: { field: 'amount' } });
  },
);

it('keeps the later of two reordered holdings reports', async () => {
  const report = { type: 'holdings', symbol: 'BTC', hot: '1' } as const;

  await postTransferEvent(exchange, { ...report, cold: '9', measuredAt: 2000 });
  await postTransferEvent(exchange, { ...report, cold: '4', measuredAt: 1000 });

  expect(await exchange.readDocument('custodyHoldings', 'BTC')).toMatchObject({
    cold: '9',
  });
});

it('credits the deposit of the example in docs/transfer-events.md', async () => {
  const user = await exchange.createUser({
    bankAccount: { bankCode: '088', accountNumber: '110000004821' },
  });
  const page = await readFile('docs/transfer-events.md', 'utf8');
  const [, example = ''] = /```js\n(.*?)```/s.exec(page) ?? [];

  await promisify(execFile)(
    process.execPath,
    ['--input-type=module', '--eval', example],
    {
      env: {
        FUNCTIONS_URL: exchange.functionsUrl,
        TRANSFER_EVENT_SECRET:
          exchange.dependencies.settings.transferEventSecret,
      },
    },
  );

  expect((await exchange.readBalance(user, 'KRW')).available).toBe('500000');
});
