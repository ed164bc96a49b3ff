import { validateMemo } from './validateMemo';

describe('an XRP destination tag', () => {
  it.each([
    ['0', '0'],
    ['4294967295', '4294967295'],
    [' 0012 ', '12'],
    ['１２３', '123'],
  ])('reads %j as %j', (text, memo) => {
    expect(validateMemo('xrpl', text)).toEqual({ isValid: true, memo });
  });

  it.each(['4294967296', '-5', '2.5', '1,234', '1e2', 'abc'])(
    'refuses %j',
    text => {
      expect(validateMemo('xrpl', text)).toMatchObject({ code: 'tag_invalid' });
    },
  );
});

describe('a Stellar memo', () => {
  it('can have 28 bytes', () => {
    expect(validateMemo('stellar', 'a'.repeat(28)).isValid).toBe(true);
  });

  it('counts a Hangul syllable as three bytes', () => {
    expect(validateMemo('stellar', '가'.repeat(10))).toMatchObject({
      code: 'memo_too_long',
    });
  });

  it('keeps its leading zeros', () => {
    expect(validateMemo('stellar', '007')).toMatchObject({ memo: '007' });
  });

  it('cannot contain a line break', () => {
    expect(validateMemo('stellar', '12\n34')).toMatchObject({
      code: 'memo_malformed',
    });
  });
});

it('refuses a memo on a network that has none', () => {
  expect(validateMemo('bitcoin', '1')).toMatchObject({
    code: 'memo_unsupported',
  });
});
