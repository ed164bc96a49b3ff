/** Groups of four characters are easier to copy and to compare. */
export function splitIntoGroups(text: string): string[] {
  return text.match(/.{1,4}/g) ?? [];
}
