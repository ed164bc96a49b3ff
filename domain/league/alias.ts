import * as z from 'zod';

const MIN_ALIAS_LENGTH = 3;
const MAX_ALIAS_LENGTH = 16;

/** Leaves room for padding and for Hangul in decomposed form. */
const MAX_INPUT_LENGTH = 100;

/** Applies NFKC, except to single jamo such as ㅋ, which it would distort. */
function normalizeAlias(input: string): string {
  return input.replace(/[^ㄱ-ㅣ]+/g, text => text.normalize('NFKC')).trim();
}

export const aliasSchema = z
  .string()
  .max(MAX_INPUT_LENGTH, 'alias_length')
  .transform(normalizeAlias)
  .pipe(
    z
      .string()
      .regex(/^[\w가-힣ㄱ-ㅣ]*$/, 'alias_characters')
      .min(MIN_ALIAS_LENGTH, 'alias_length')
      .max(MAX_ALIAS_LENGTH, 'alias_length'),
  );

/** Two aliases are the same if their keys are equal. */
export function getAliasKey(alias: string): string {
  return alias.normalize('NFKC').toLowerCase();
}
