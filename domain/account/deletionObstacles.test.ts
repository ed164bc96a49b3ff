import { isDustBalance } from './deletionObstacles';

const KRW_TERMS = {
  asset: { decimals: 0, minWithdraw: '5000', withdrawFee: '1000' },
};
const BTC_TERMS = {
  asset: { decimals: 8, minWithdraw: '0.0001', withdrawFee: '0.0005' },
  market: { minOrderKrw: '5000' },
  lastPrice: '100000000',
};

it('treats won below the minimum withdrawal plus its fee as dust', () => {
  expect(isDustBalance({ available: '5999', locked: '0' }, KRW_TERMS)).toBe(
    true,
  );
});

it('does not treat withdrawable won as dust', () => {
  expect(isDustBalance({ available: '6000', locked: '0' }, KRW_TERMS)).toBe(
    false,
  );
});

it('treats a coin worth less than the minimum order as dust', () => {
  expect(
    isDustBalance({ available: '0.00004999', locked: '0' }, BTC_TERMS),
  ).toBe(true);
});

it('does not treat a coin that can be sold as dust', () => {
  expect(isDustBalance({ available: '0.00005', locked: '0' }, BTC_TERMS)).toBe(
    false,
  );
});

it('does not treat a withdrawable coin without a price as dust', () => {
  const terms = { ...BTC_TERMS, lastPrice: undefined };

  expect(isDustBalance({ available: '0.0006', locked: '0' }, terms)).toBe(
    false,
  );
});

it('does not treat a balance with locked funds as dust', () => {
  expect(isDustBalance({ available: '1', locked: '1' }, KRW_TERMS)).toBe(false);
});
