import fc from 'fast-check';
import type { Network } from '../reference/types';
import { validateAddress } from './validateAddress';

// The addresses encode the bytes 1, 2, 3 and so on, except Ethereum's.
const CHECKSUMMED_ADDRESSES: [Network, string][] = [
  ['bitcoin', '16L5yRNPTuciSgXGHqYwn9N6NeoKqopAu'],
  ['bitcoin', '31nM1WuowNDzocNxPPW9NQWJEtwWpjfcLj'],
  ['bitcoin', 'bc1qqypqxpq9qcrsszg2pvxq6rs0zqg3yyc5fcj4z3'],
  ['bitcoin', 'bc1pqypqxpq9qcrsszg2pvxq6rs0zqg3yyc5z5tpwxqergd3c8g7rusqwk0jyn'],
  ['cardano', 'addr1vyqsyqcyq5rqwzqfpg9scrgwpugpzysnzs23v9ccrydpk8qavsj8u'],
  ['dogecoin', 'D5ERdEN1gsouFSs7zsq7VYJxyWP6dP28H1'],
  ['ethereum', '0x514910771AF9Ca656af840dff83E8264EcF986CA'],
  ['litecoin', 'LKKHMBjCU89fyFNgSRprDoD8Jb25N8uWvd'],
  ['litecoin', 'M7zVKQKmtV5Rc7erVGVVC3khZbXxsS5HEX'],
  ['litecoin', 'ltc1qqypqxpq9qcrsszg2pvxq6rs0zqg3yyc5dyg36p'],
  ['stellar', 'GAAQEAYEAUDAOCAJBIFQYDIOB4IBCEQTCQKRMFYYDENBWHA5DYPSABOV'],
  ['tron', 'TA4Y62o6YC2Zsck9rZVGTvqW1AQ7X9zTnj'],
  ['xrpl', 'raLnyR4PTuc5SgXGHqYA894a4eoKqoFwu'],
  ['zilliqa', 'zil1qypqxpq9qcrsszg2pvxq6rs0zqg3yyc5f99mqr'],
];

describe('a valid address', () => {
  it.each(CHECKSUMMED_ADDRESSES)('is accepted: %s %s', (network, address) => {
    expect(validateAddress(network, address)).toEqual({
      isValid: true,
      address,
    });
  });

  it('is accepted on Solana, which has no checksum', () => {
    const address = '4wBqpZM9xaSheZzJSMawUKKwhdpChKbZ5eu5ky4Vigw';

    expect(validateAddress('solana', address).isValid).toBe(true);
  });

  it('loses the whitespace and invisible marks pasted around it', () => {
    expect(
      validateAddress(
        'tron',
        '\ufeff \u200bTA4Y62o6YC2Zsck9rZVGTvqW1AQ7X9zTnj\r\n',
      ),
    ).toMatchObject({ address: 'TA4Y62o6YC2Zsck9rZVGTvqW1AQ7X9zTnj' });
  });
});

describe('the canonical address', () => {
  it('is lower case for Bech32', () => {
    expect(
      validateAddress('bitcoin', 'BC1QQYPQXPQ9QCRSSZG2PVXQ6RS0ZQG3YYC5FCJ4Z3'),
    ).toMatchObject({ address: 'bc1qqypqxpq9qcrsszg2pvxq6rs0zqg3yyc5fcj4z3' });
  });

  it('has the ERC-55 checksum on Ethereum', () => {
    expect(
      validateAddress('ethereum', '0x514910771af9ca656af840dff83e8264ecf986ca'),
    ).toMatchObject({ address: '0x514910771AF9Ca656af840dff83E8264EcF986CA' });
  });

  it('is the classic address and tag of an X-address', () => {
    expect(
      validateAddress(
        'xrpl',
        'X7TiBbkpU3ZqUnpEh2XKnYLRPVD1G54rs3e2vmXKXkRjRJo',
      ),
    ).toMatchObject({
      address: 'raLnyR4PTuc5SgXGHqYA894a4eoKqoFwu',
      memo: '12345',
    });
  });
});

describe('an invalid address', () => {
  it.each(CHECKSUMMED_ADDRESSES)(
    'fails its checksum after one character changes: %s %s',
    (network, address) => {
      const mistypedAddress = `${address.slice(0, 10)}7${address.slice(11)}`;

      expect(validateAddress(network, mistypedAddress)).toMatchObject({
        code: 'address_checksum_mismatch',
      });
    },
  );

  it.each<[string, Network, string]>([
    ['address_required', 'bitcoin', '  '],
    ['address_malformed', 'bitcoin', 'hello'],
    ['address_malformed', 'solana', 'z'.repeat(5000)],
    ['address_has_whitespace', 'tron', 'TA4Y 62o6YC2Zsck9rZVGTvqW1AQ7X9zTnj'],
    [
      'address_mixed_case',
      'zilliqa',
      'Zil1qypqxpq9qcrsszg2pvxq6rs0zqg3yyc5f99mqr',
    ],
    ['address_other_network', 'bitcoin', 'LKKHMBjCU89fyFNgSRprDoD8Jb25N8uWvd'],
    [
      'address_other_network',
      'tron',
      '0x514910771AF9Ca656af840dff83E8264EcF986CA',
    ],
    ['address_testnet', 'bitcoin', 'mfcHP2WMCVLsVZA8yrovmhMgxNFW9r98xw'],
    [
      'address_testnet',
      'bitcoin',
      'tb1qqypqxpq9qcrsszg2pvxq6rs0zqg3yyc5r7fxez',
    ],
    [
      'address_testnet',
      'xrpl',
      'T7P4b6urhafid28iLPGnyYaKivkC8Hv3UCgAqe6tegswDRA',
    ],
    [
      'address_testnet',
      'cardano',
      'addr_test1vqqsyqcyq5rqwzqfpg9scrgwpugpzysnzs23v9ccrydpk8qxyywge',
    ],
    [
      'address_type_unsupported',
      'bitcoin',
      'bc1zqypqxpq9qcrsszg2pvxq6rs0zqg3yyc5z5tpwxqergd3c8g7rusqxtka2c',
    ],
    [
      'address_type_unsupported',
      'cardano',
      'stake1uyqsyqcyq5rqwzqfpg9scrgwpugpzysnzs23v9ccrydpk8qpxs5mw',
    ],
    [
      'address_type_unsupported',
      'stellar',
      'CAAQEAYEAUDAOCAJBIFQYDIOB4IBCEQTCQKRMFYYDENBWHA5DYPSBFLM',
    ],
    [
      'address_legacy_litecoin',
      'litecoin',
      '31nM1WuowNDzocNxPPW9NQWJEtwWpjfcLj',
    ],
    [
      'address_hex_zilliqa',
      'zilliqa',
      '0x514910771AF9Ca656af840dff83E8264EcF986CA',
    ],
    ['address_zero', 'ethereum', `0x${'0'.repeat(40)}`],
    ['address_zero', 'solana', '1'.repeat(32)],
    ['address_zero', 'tron', 'T9yD14Nj9j7xAB4dbGeiX9h8unkKHxuWwb'],
  ])('is refused with %s on %s (%#)', (code, network, address) => {
    expect(validateAddress(network, address)).toEqual({ isValid: false, code });
  });

  it('is not taken for a Solana address after a typing error', () => {
    expect(
      validateAddress('bitcoin', 'bc1qq5v5447ymn95ezdck46k2gkzk2kcj9m99sce228'),
    ).toMatchObject({ code: 'address_checksum_mismatch' });
  });

  it('is refused without throwing, whatever text is inserted', () => {
    fc.assert(
      fc.property(
        fc.constantFrom(...CHECKSUMMED_ADDRESSES),
        fc.integer({ min: 1, max: 30 }),
        fc.string({ minLength: 1, unit: 'grapheme-ascii' }),
        ([network, address], index, text) => {
          const input = address.slice(0, index) + text + address.slice(index);

          expect(validateAddress(network, input).isValid).toBe(false);
        },
      ),
      { seed: 1, numRuns: 500 },
    );
  });
});
