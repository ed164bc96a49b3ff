import { setUpHostedExchange } from '../../support/setUpHostedExchange';
import { collectOutcomes, startTransferExchange } from './transferFixtures';

const exchange = setUpHostedExchange(() => startTransferExchange(1), {
  scope: 'file',
});

async function getInstructionsOfNewUser(symbol: string) {
  const user = await exchange.createUser();
  return user.call('getDepositInstructions', { symbol });
}

it('names the verified and the receiving account for won', async () => {
  await exchange.staff.call('setReceivingAccount', {
    bankCode: '020',
    bankAccountNo: '1002-000-000009',
    holderName: 'Naru Inc.',
  });
  const user = await exchange.createUser();

  expect(await user.call('getDepositInstructions', { symbol: 'KRW' })).toEqual({
    type: 'bank',
    verifiedAccount: user.bankAccount,
    receivingAccount: {
      bankCode: '020',
      accountNumber: '1002000000009',
      holderName: 'Naru Inc.',
    },
    depositCode: expect.stringMatching(/^\d{9}$/),
  });
});

it('gives one address for the assets of one network', async () => {
  const user = await exchange.createUser();
  const ethInstructions = await user.call('getDepositInstructions', {
    symbol: 'ETH',
  });

  expect(await user.call('getDepositInstructions', { symbol: 'LINK' })).toEqual(
    ethInstructions,
  );
});

it('gives the last address to only one of two concurrent users', async () => {
  const outcomes = await collectOutcomes([
    getInstructionsOfNewUser('BTC'),
    getInstructionsOfNewUser('BTC'),
  ]);

  expect(outcomes).toEqual(['deposit_instructions_unavailable', 'ok']);
});

it('gives each user of a shared address another memo', async () => {
  const first = await getInstructionsOfNewUser('XRP');
  const second = await getInstructionsOfNewUser('XRP');

  expect(second).toEqual({ ...first, memo: expect.any(String) });
  expect(second).not.toEqual(first);
});
