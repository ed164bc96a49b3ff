/** Splits a key into groups of four characters, which are easier to copy. */
export function splitIntoGroups(key: string): string[] {
  return key.match(/.{1,4}/g) ?? [];
}
