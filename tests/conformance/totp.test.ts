import {
  evaluateTotpCode,
  generateTotpCode,
} from '../../functions/src/auth/totp';
import { readVectorFile } from './vectors';

interface TotpVectors {
  secretBase32: string;
  vectors: { unixSeconds: number; counter: number; code: string }[];
}

const { secretBase32: secret, vectors }: TotpVectors = JSON.parse(
  readVectorFile('totp.json'),
);

it.each(vectors)(
  'generates $code at $unixSeconds s',
  ({ unixSeconds, code }) => {
    expect(generateTotpCode(secret, unixSeconds * 1000)).toBe(code);
  },
);

it.each(vectors)(
  'accepts $code as step $counter at $unixSeconds s',
  ({ unixSeconds, counter, code }) => {
    const now = unixSeconds * 1000;

    expect(evaluateTotpCode({ secret, code, now, lastUsedStep: -1 })).toEqual({
      type: 'accepted',
      step: counter,
    });
  },
);
