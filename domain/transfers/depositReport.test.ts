import {
  findDepositCode,
  getDepositKey,
  type CoinDeposit,
} from './depositReport';

const DEPOSIT: CoinDeposit = {
  type: 'coin_deposit',
  symbol: 'ETH',
  txHash: `0x${'ab'.repeat(32)}`,
  outputIndex: 0,
  amount: '1',
  address: 'address1',
};

describe('getDepositKey', () => {
  it('ignores the case and prefix of a hexadecimal hash', () => {
    expect(getDepositKey({ ...DEPOSIT, txHash: 'AB'.repeat(32) })).toBe(
      getDepositKey(DEPOSIT),
    );
  });

  it('keeps the case of a Solana signature', () => {
    expect(getDepositKey({ ...DEPOSIT, txHash: 'Az'.repeat(44) })).not.toBe(
      getDepositKey({ ...DEPOSIT, txHash: 'az'.repeat(44) }),
    );
  });

  it.each([{ outputIndex: 1 }, { symbol: 'LINK' }])(
    'differs for %j of one transaction',
    fields => {
      expect(getDepositKey({ ...DEPOSIT, ...fields })).not.toBe(
        getDepositKey(DEPOSIT),
      );
    },
  );
});

describe('findDepositCode', () => {
  it.each([
    '123456789',
    '123 456 789',
    '123-456-789',
    '입금123456789',
    '１２３４５６７８９',
  ])('reads %s', memo => {
    expect(findDepositCode(memo)).toBe('123456789');
  });

  it.each(['', '12345678', '010-1234-5678'])('finds none in "%s"', memo => {
    expect(findDepositCode(memo)).toBeUndefined();
  });
});
