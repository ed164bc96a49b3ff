import { randomUUID } from 'node:crypto';
import { generateAddress } from '../../../dev/addresses/generateAddress';
import {
  createBankDepositEvent,
  createCoinDepositEvent,
} from '../../../dev/transfers/depositEvents';
import { postTransferEvent } from '../../../dev/transfers/postTransferEvent';
import type { DepositReport } from '../../../domain/transfers/depositReport';
import { setUpHostedExchange } from '../../support/setUpHostedExchange';
import { startTransferExchange } from './transferFixtures';

const RETURN_ADDRESS = generateAddress('xrpl', 'sender');

const exchange = setUpHostedExchange(() => startTransferExchange(20), {
  scope: 'file',
});

function proposeCredit({ userId }: { userId: string }, deposit: DepositReport) {
  return exchange.staff.call('proposeDepositCredit', {
    userId,
    deposit,
    note: 'Statement line 4',
    idempotencyKey: randomUUID(),
  });
}

function proposeReturn(depositId: string) {
  return exchange.staff.call('proposeDepositReturn', {
    depositId,
    address: RETURN_ADDRESS,
    hasNoMemo: true,
    note: 'Sender asked',
    idempotencyKey: randomUUID(),
  });
}

function approveProposal({ id }: { id: string }, staff = exchange.secondStaff) {
  return staff.call('decideDepositProposal', {
    proposalId: id,
    state: 'approved',
  });
}

async function proposeKrwDeposit() {
  const user = await exchange.createUser();
  const deposit = createBankDepositEvent(user, '500000');
  return { user, deposit, proposal: await proposeCredit(user, deposit) };
}

async function postDepositWithoutTag() {
  const user = await exchange.createUser();
  const { confirmations, memo, ...deposit } = await createCoinDepositEvent(
    exchange.dependencies,
    user,
    'XRP',
    '200',
  );
  const { depositId = '' } = await postTransferEvent(exchange, {
    ...deposit,
    confirmations,
  });
  return { user, deposit, depositId };
}

describe('a manual deposit', () => {
  it('credits nothing until it is approved', async () => {
    const { user } = await proposeKrwDeposit();

    expect((await exchange.readBalance(user, 'KRW')).available).toBe('0');
  });

  it('cannot be approved by its proposer', async () => {
    const { proposal } = await proposeKrwDeposit();

    await expect(
      approveProposal(proposal, exchange.staff),
    ).rejects.toMatchObject({ code: 'second_approver_required' });
  });

  it('cannot be approved by its recipient', async () => {
    const { secondStaff } = exchange;
    const proposal = await proposeCredit(
      secondStaff,
      createBankDepositEvent(secondStaff, '500000'),
    );

    await expect(approveProposal(proposal)).rejects.toMatchObject({
      code: 'own_account',
    });
  });

  it('is credited once when the event arrives after the approval', async () => {
    const { user, deposit, proposal } = await proposeKrwDeposit();

    await approveProposal(proposal);
    await postTransferEvent(exchange, deposit);

    expect((await exchange.readBalance(user, 'KRW')).available).toBe('500000');
  });

  it('is refused when the event arrives before the approval', async () => {
    const { deposit, proposal } = await proposeKrwDeposit();
    await postTransferEvent(exchange, deposit);

    await expect(approveProposal(proposal)).rejects.toMatchObject({
      code: 'deposit_already_recorded',
    });
  });

  it('is rejected if the won came from another account', async () => {
    const proposal = await proposeCredit(
      await exchange.createUser(),
      createBankDepositEvent({}, '500000'),
    );

    await approveProposal(proposal);

    expect(
      await exchange.readDocument('transfers', proposal.depositId),
    ).toMatchObject({ state: 'rejected' });
  });

  it('is refused for an unverified customer', async () => {
    const user = await exchange.createUser({ kycState: 'none' });

    await expect(
      proposeCredit(user, createBankDepositEvent(user, '500000')),
    ).rejects.toMatchObject({ code: 'deposit_customer_unavailable' });
  });

  it("is refused for coins sent to another customer's address", async () => {
    const { confirmations, ...deposit } = await createCoinDepositEvent(
      exchange.dependencies,
      await exchange.createUser(),
      'BTC',
      '1',
    );

    await expect(
      proposeCredit(await exchange.createUser(), deposit),
    ).rejects.toMatchObject({ code: 'deposit_of_other_customer' });
  });
});

describe('an unmatched deposit', () => {
  it('is credited to the customer that staff assign', async () => {
    const { user, deposit, depositId } = await postDepositWithoutTag();

    await approveProposal(await proposeCredit(user, deposit));

    expect((await exchange.readBalance(user, 'XRP')).available).toBe('200');
    expect(
      await exchange.readDocument('unmatchedDeposits', depositId),
    ).toMatchObject({ state: 'assigned' });
  });

  it('is queued for return to the address that staff enter', async () => {
    const { depositId } = await postDepositWithoutTag();

    await approveProposal(await proposeReturn(depositId));

    expect(await exchange.readDocument('payouts', depositId)).toMatchObject({
      kind: 'deposit_return',
      amount: '200',
      address: RETURN_ADDRESS,
    });
  });

  it('cannot be credited after its return is approved', async () => {
    const { user, deposit, depositId } = await postDepositWithoutTag();
    const credit = await proposeCredit(user, deposit);
    await approveProposal(await proposeReturn(depositId));

    await expect(approveProposal(credit)).rejects.toMatchObject({
      code: 'deposit_already_recorded',
    });
  });

  it('cannot be returned after it is credited', async () => {
    const { user, deposit, depositId } = await postDepositWithoutTag();
    const depositReturn = await proposeReturn(depositId);
    await approveProposal(await proposeCredit(user, deposit));

    await expect(approveProposal(depositReturn)).rejects.toMatchObject({
      code: 'deposit_already_recorded',
    });
  });
});
