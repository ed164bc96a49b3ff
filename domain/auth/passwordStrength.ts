import { MIN_PASSWORD_LENGTH } from './schemas';

export type PasswordStrength = 'weak' | 'fair' | 'strong';

const CHARACTER_CLASSES = [/[a-z]/, /[A-Z]/, /\d/, /[^A-Za-z\d]/];
const COMMON_FRAGMENT = /passw[o0]rd|qwer|asdf|1q2w3e|12345|abcde/i;
const MIN_DISTINCT_CHARACTER_COUNT = 6;
const STRONG_MIXED_LENGTH = 12;
const STRONG_PASSPHRASE_LENGTH = 16;

/** A rough guide for the strength bar. Only the minimum length is enforced. */
export function ratePassword(password: string): PasswordStrength {
  if (
    password.length < MIN_PASSWORD_LENGTH ||
    new Set(password).size < MIN_DISTINCT_CHARACTER_COUNT ||
    /^\d+$/.test(password) ||
    COMMON_FRAGMENT.test(password)
  ) {
    return 'weak';
  }
  const classCount = CHARACTER_CLASSES.filter(pattern =>
    pattern.test(password),
  ).length;
  const strongLength =
    classCount >= 3 ? STRONG_MIXED_LENGTH : STRONG_PASSPHRASE_LENGTH;
  return password.length >= strongLength ? 'strong' : 'fair';
}
