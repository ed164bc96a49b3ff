import { validateDestination } from './validateDestination';

const XRP = { network: 'xrpl', needsMemo: true } as const;
const XLM = { network: 'stellar', needsMemo: true } as const;

const CLASSIC_ADDRESS = 'raLnyR4PTuc5SgXGHqYA894a4eoKqoFwu';
const X_ADDRESS_WITH_TAG_0 = 'X7TiBbkpU3ZqUnpEh2XKnYLRPVD1G5LvS8UfDZtJtfHwCZ9';
const UNTAGGED_X_ADDRESS = 'X7TiBbkpU3ZqUnpEh2XKnYLRPVD1G5GaEVjVXy74h39dq7G';
const MUXED_ADDRESS =
  'MAAQEAYEAUDAOCAJBIFQYDIOB4IBCEQTCQKRMFYYDENBWHA5DYPSAAAAAAAAAAAAA7OLK';

it.each([CLASSIC_ADDRESS, UNTAGGED_X_ADDRESS])(
  'requires a tag with %s',
  address => {
    expect(validateDestination(XRP, { address })).toMatchObject({
      code: 'memo_required',
    });
  },
);

it('accepts an explicit choice of no memo', () => {
  expect(
    validateDestination(XRP, { address: CLASSIC_ADDRESS, hasNoMemo: true }),
  ).toEqual({ isValid: true, address: CLASSIC_ADDRESS });
});

it('refuses a memo together with the choice of no memo', () => {
  expect(
    validateDestination(XRP, {
      address: CLASSIC_ADDRESS,
      memo: '1',
      hasNoMemo: true,
    }),
  ).toMatchObject({ code: 'memo_conflict' });
});

it('takes tag 0 from an X-address', () => {
  expect(validateDestination(XRP, { address: X_ADDRESS_WITH_TAG_0 })).toEqual({
    isValid: true,
    address: CLASSIC_ADDRESS,
    memo: '0',
  });
});

it('refuses a tag that differs from the one in the X-address', () => {
  expect(
    validateDestination(XRP, { address: X_ADDRESS_WITH_TAG_0, memo: '1' }),
  ).toMatchObject({ code: 'memo_conflict' });
});

it('needs no memo with a muxed Stellar address', () => {
  expect(validateDestination(XLM, { address: MUXED_ADDRESS })).toEqual({
    isValid: true,
    address: MUXED_ADDRESS,
  });
});

it('refuses a memo with a muxed Stellar address', () => {
  expect(
    validateDestination(XLM, { address: MUXED_ADDRESS, memo: '7' }),
  ).toMatchObject({ code: 'memo_conflict' });
});
