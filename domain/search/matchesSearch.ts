import { disassemble, getChoseong } from 'es-hangul';

const INITIAL_CONSONANTS = /^[ㄱ-ㅎ]+$/;
const FULL_WIDTH_ASCII = /[！-～]/g;

function normalizeText(text: string): string {
  // NFKC on the whole text would also change the consonants ㄱ to ㅎ.
  return text
    .normalize('NFC')
    .replace(FULL_WIDTH_ASCII, character => character.normalize('NFKC'))
    .replace(/\s/g, '')
    .toLowerCase();
}

/**
 * Matches part of any name, its initial consonants (ㅂㅌㅋㅇ), or a syllable
 * that is still being composed (비틐 on the way to 비트코).
 */
export function matchesSearch(
  query: string,
  names: readonly string[],
): boolean {
  const letters = disassemble(normalizeText(query));
  return (
    letters === '' ||
    names
      .map(normalizeText)
      .some(
        name =>
          disassemble(name).includes(letters) ||
          (INITIAL_CONSONANTS.test(letters) &&
            getChoseong(name).includes(letters)),
      )
  );
}
