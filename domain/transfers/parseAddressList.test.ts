import { parseAddressList } from './parseAddressList';

const FIRST = 'bc1qk4y0sx6n6eanhm40at07fr265s7k4gx3yrkwsw';
const SECOND = 'bc1q5v5447ymn95ezdck46k2gkzk2kcj9m99sce228';

it.each([
  ['plain lines', `${FIRST}\n${SECOND}`],
  ['a byte order mark and CRLF', `\uFEFF${FIRST}\r\n${SECOND}\r\n`],
  ['empty lines and padding', `\n  ${FIRST} \n\n\t${SECOND}\n\n`],
  ['quoted cells', `"${FIRST}"\n"${SECOND}"`],
  ['empty spreadsheet cells', `${FIRST};;\n;;\n${SECOND};;`],
  ['a title and a header', `Cold wallet, batch 1\n주소\n${FIRST}\n${SECOND}`],
  ['other columns', `index\taddress\n0\t${FIRST}\n1\t${SECOND}`],
  ['upper case', `${FIRST}\n${SECOND}`.toUpperCase()],
])('reads a file with %s', (_, text) => {
  expect(parseAddressList('bitcoin', text)).toMatchObject({
    addresses: [FIRST, SECOND],
    duplicateCount: 0,
    errors: [],
  });
});

it('counts a repeated address once', () => {
  expect(
    parseAddressList('bitcoin', `${FIRST}\n${FIRST.toUpperCase()}`),
  ).toMatchObject({ addresses: [FIRST], duplicateCount: 1 });
});

it('names the line of a mistyped address', () => {
  const text = SECOND.replace('228', '229');

  expect(parseAddressList('bitcoin', `${FIRST}\n\n${text}`).errors).toEqual([
    { lineNumber: 3, text, code: 'address_checksum_mismatch' },
  ]);
});

it("does not take another network's address for a heading", () => {
  expect(parseAddressList('litecoin', FIRST).errors).toEqual([
    { lineNumber: 1, text: FIRST, code: 'address_other_network' },
  ]);
});

it('refuses two addresses on a line', () => {
  expect(
    parseAddressList('bitcoin', `${FIRST},${SECOND}`).errors,
  ).toMatchObject([{ lineNumber: 1, code: 'several_addresses_on_line' }]);
});

it('lists the headings that it skipped', () => {
  expect(
    parseAddressList('bitcoin', `index,address\n0,${FIRST}`).headings,
  ).toEqual(['index address']);
});
