import type * as z from 'zod';
import { identityDetailsSchema } from './schemas';

const { legalName, birthDate, phone, bankCode, bankAccountNo } =
  identityDetailsSchema.shape;

function getErrorCode(schema: z.ZodType, input: string) {
  return schema.safeParse(input).error?.issues[0]?.message;
}

describe('phone', () => {
  it.each([
    '010-1234-5678',
    '01012345678',
    '+82 10 1234 5678',
    '+82 (0)10-1234-5678',
    ' 010.1234.5678 ',
    '０１０－１２３４－５６７８',
    '\u202d010\u20111234\u20115678\u202c',
  ])('reads %j as 01012345678', input => {
    expect(phone.parse(input)).toBe('01012345678');
  });

  it.each([
    '',
    '010-123-5678',
    '010-1234-56789',
    '02-1234-5678',
    '+1 415 555 0100',
  ])('refuses %j', input => {
    expect(getErrorCode(phone, input)).toBe('phone_invalid');
  });
});

describe('bankAccountNo', () => {
  it.each([
    ['110-123-456789', '110123456789'],
    [' 0012 3456 78 ', '0012345678'],
    ['123456-78-901234', '12345678901234'],
  ])('reads %j as %j', (input, expected) => {
    expect(bankAccountNo.parse(input)).toBe(expected);
  });

  it.each(['123456789', '123456789012345', '110-123-45678O', '1.1012E+11'])(
    'refuses %j',
    input => {
      expect(getErrorCode(bankAccountNo, input)).toBe('bank_account_invalid');
    },
  );
});

describe('legalName', () => {
  it.each([
    ['  Sample   Customer ', 'Sample Customer'],
    ['견본'.normalize('NFD'), '견본'],
    ['O’Sample-Name, Jr.', 'O’Sample-Name, Jr.'],
  ])('reads %j as %j', (input, expected) => {
    expect(legalName.parse(input)).toBe(expected);
  });

  it('refuses a blank name as missing', () => {
    expect(getErrorCode(legalName, '  ')).toBe('legal_name_required');
  });

  it.each(['A', 'Sample 2', '<b>Sample</b>', '견본ㄱ', 'a'.repeat(101)])(
    'refuses %j',
    input => {
      expect(getErrorCode(legalName, input)).toBe('legal_name_invalid');
    },
  );
});

it.each(['', '1990-02-30', '1899-12-31', '1990-01-01T00:00:00Z'])(
  'refuses the birth date %j',
  input => {
    expect(getErrorCode(birthDate, input)).toBe('birth_date_invalid');
  },
);

it('refuses an unknown bank code', () => {
  expect(getErrorCode(bankCode, '999')).toBe('bank_required');
});
