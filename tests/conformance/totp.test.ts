import {
  evaluateTotpCode,
  generateTotpCode,
} from '../../functions/src/auth/totp';
import { listVectorFiles, readVectorFile } from './vectorFiles';

interface TotpVectors {
  secretBase32: string;
  vectors: { unixSeconds: number; counter: number; code: string }[];
}

describe.each(listVectorFiles('totp'))('%s', fileName => {
  const { secretBase32: secret, vectors }: TotpVectors = JSON.parse(
    readVectorFile(fileName),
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

      expect(evaluateTotpCode({ secret, code, now, lastUsedStep: -1 })).toEqual(
        {
          type: 'accepted',
          step: counter,
        },
      );
    },
  );
});
