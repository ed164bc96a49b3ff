import { aliasSchema, getAliasKey } from './alias';

const getErrorCode = (input: string) =>
  aliasSchema.safeParse(input).error?.issues[0]?.message;

describe('aliasSchema', () => {
  it.each(['abc', 'a'.repeat(16), 'Moon_Run9', '한강고래', 'ㅋㅋㅋ'])(
    'accepts %s unchanged',
    alias => {
      expect(aliasSchema.parse(alias)).toBe(alias);
    },
  );

  it('trims surrounding spaces', () => {
    expect(aliasSchema.parse(' moonrun\u3000')).toBe('moonrun');
  });

  it('converts full-width letters and digits', () => {
    expect(aliasSchema.parse('ｍｏｏｎ７')).toBe('moon7');
  });

  it('counts decomposed Hangul by syllable', () => {
    const alias = '한'.repeat(16);

    expect(aliasSchema.parse(alias.normalize('NFD'))).toBe(alias);
  });

  it.each(['', 'ab', 'a'.repeat(17), 'a'.repeat(101)])(
    'refuses the length of "%s"',
    alias => {
      expect(getErrorCode(alias)).toBe('alias_length');
    },
  );

  it.each([
    ['a space', 'moon run'],
    ['an emoji', 'moon🚀'],
    ['markup', '<b>moon'],
    ['a Cyrillic letter', 'm\u043Eonrun'],
    ['a zero-width space', 'moon\u200Brun'],
    ['the invisible Hangul filler', 'moon\u3164'],
  ])('refuses %s', (_, alias) => {
    expect(getErrorCode(alias)).toBe('alias_characters');
  });
});

describe('getAliasKey', () => {
  it('ignores case and character width', () => {
    expect(getAliasKey('ＭoonRUN')).toBe('moonrun');
  });
});
