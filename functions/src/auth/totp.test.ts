import { createTotpEnrollment, evaluateTotpCode } from './totp';

// The secret of RFC 4226, Appendix D. Step 2 lasts from 60 s to 90 s.
const SECRET = 'GEZDGNBVGY3TQOJQGEZDGNBVGY3TQOJQ';
const STEP_2_CODE = '359152';

function evaluateAtTime(now: number, lastUsedStep = 0) {
  return evaluateTotpCode({
    secret: SECRET,
    code: STEP_2_CODE,
    now,
    lastUsedStep,
  }).type;
}

it.each([
  [29_999, 'wrong'],
  [30_000, 'early'],
  [59_999, 'early'],
  [60_000, 'accepted'],
  [94_999, 'accepted'],
  [95_000, 'expired'],
  [119_999, 'expired'],
  [120_000, 'wrong'],
])('at %i ms the code of step 2 is %s', (now, expectedVerdict) => {
  expect(evaluateAtTime(now)).toBe(expectedVerdict);
});

it('refuses the code of the last used step', () => {
  expect(evaluateAtTime(70_000, 2)).toBe('used');
});

it('refuses a code in transit once a later code was used', () => {
  expect(evaluateAtTime(92_000, 3)).toBe('used');
});

it('creates a 160-bit secret', () => {
  expect(createTotpEnrollment('name@example.com').secret).toMatch(
    /^[A-Z2-7]{32}$/,
  );
});

it('puts the issuer, account and secret in the otpauth URI', () => {
  const { secret, uri } = createTotpEnrollment('name+tag@example.com');

  expect(uri).toContain(
    `otpauth://totp/Naru:name%2Btag%40example.com?issuer=Naru&secret=${secret}`,
  );
});
