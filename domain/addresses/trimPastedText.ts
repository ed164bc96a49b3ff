/** Zero-width and direction marks, which chat apps add to copied text. */
const INVISIBLE_CHARACTERS = /[\u200b\u200e\u200f\u202a-\u202e\u2060]/g;

export function trimPastedText(text: string): string {
  return text.replace(INVISIBLE_CHARACTERS, '').trim();
}
