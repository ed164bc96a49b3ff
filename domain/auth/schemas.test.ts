import {
  deviceNameSchema,
  emailSchema,
  mfaCodeSchema,
  newPasswordSchema,
  recoveryCodeSchema,
} from './schemas';

describe('mfaCodeSchema', () => {
  it.each(['012345', '012 345', ' 012-345\n', '０１２３４５'])(
    'reads %j as 012345',
    text => {
      expect(mfaCodeSchema.parse(text)).toBe('012345');
    },
  );

  it.each(['', '12345', '1234567', '12345a'])('refuses %j', text => {
    expect(() => mfaCodeSchema.parse(text)).toThrow('mfa_code_malformed');
  });
});

describe('recoveryCodeSchema', () => {
  it('ignores case and separators', () => {
    expect(recoveryCodeSchema.parse(' abcd-efgh 2345-6789')).toBe(
      'ABCDEFGH23456789',
    );
  });

  it('reads O as 0, and I and L as 1', () => {
    expect(recoveryCodeSchema.parse('OoIl-0011-2222-3333')).toBe(
      '0011001122223333',
    );
  });

  it('refuses a code that is too short', () => {
    expect(() => recoveryCodeSchema.parse('ABCD-EFGH')).toThrow(
      'recovery_code_malformed',
    );
  });
});

describe('emailSchema', () => {
  it('trims and lower-cases', () => {
    expect(emailSchema.parse(' Name@Example.COM ')).toBe('name@example.com');
  });

  it('refuses an address without a domain', () => {
    expect(() => emailSchema.parse('name@')).toThrow('email_invalid');
  });
});

describe('newPasswordSchema', () => {
  it('refuses 9 characters', () => {
    expect(() => newPasswordSchema.parse('123456789')).toThrow(
      'password_too_short',
    );
  });

  it('accepts 10 characters and keeps their spaces', () => {
    expect(newPasswordSchema.parse(' 23456789 ')).toBe(' 23456789 ');
  });
});

describe('deviceNameSchema', () => {
  it('joins lines', () => {
    expect(deviceNameSchema.parse('Pixel\r\n9 ')).toBe('Pixel 9');
  });
});
