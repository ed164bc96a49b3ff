import { parsePaymentUri } from './parsePaymentUri';

const BTC = { symbol: 'BTC', network: 'bitcoin' } as const;
const ETH = { symbol: 'ETH', network: 'ethereum' } as const;
const LINK = { symbol: 'LINK', network: 'ethereum' } as const;
const XRP = { symbol: 'XRP', network: 'xrpl' } as const;
const XLM = { symbol: 'XLM', network: 'stellar' } as const;

const BTC_ADDRESS = '16L5yRNPTuciSgXGHqYwn9N6NeoKqopAu';
const ETH_ADDRESS = '0x514910771AF9Ca656af840dff83E8264EcF986CA';
const XRP_ADDRESS = 'raLnyR4PTuc5SgXGHqYA894a4eoKqoFwu';
const XLM_ADDRESS = 'GAAQEAYEAUDAOCAJBIFQYDIOB4IBCEQTCQKRMFYYDENBWHA5DYPSABOV';

describe('a BIP-21 URI', () => {
  it('gives its address and amount', () => {
    expect(
      parsePaymentUri(BTC, `bitcoin:${BTC_ADDRESS}?label=a&amount=0.020`),
    ).toEqual({ isValid: true, address: BTC_ADDRESS, amount: '0.02' });
  });

  it('can have an upper-case scheme and parameter names', () => {
    expect(
      parsePaymentUri(BTC, `BITCOIN:${BTC_ADDRESS}?AMOUNT=1`),
    ).toMatchObject({ amount: '1' });
  });

  it('gives an XRP destination tag', () => {
    expect(parsePaymentUri(XRP, `ripple://${XRP_ADDRESS}?dt=0`)).toEqual({
      isValid: true,
      address: XRP_ADDRESS,
      memo: '0',
    });
  });

  it.each([
    ['uri_malformed', `https://example.com/${BTC_ADDRESS}`],
    ['uri_malformed', `bitcoin:${BTC_ADDRESS}?amount=1&amount=2`],
    ['uri_malformed', `bitcoin:${BTC_ADDRESS}?label=%E0%A4%A`],
    ['uri_other_asset', `ethereum:${ETH_ADDRESS}`],
    ['uri_feature_unsupported', `bitcoin:${BTC_ADDRESS}?req-expiry=1`],
    ['uri_feature_unsupported', 'bitcoin:?lightning=invoice'],
    ['uri_amount_invalid', `bitcoin:${BTC_ADDRESS}?amount=1,5`],
    ['uri_amount_invalid', `bitcoin:${BTC_ADDRESS}?amount=${'9'.repeat(33)}`],
    ['address_checksum_mismatch', `bitcoin:${BTC_ADDRESS}x`],
  ])('is refused with %s: %s', (code, uri) => {
    expect(parsePaymentUri(BTC, uri)).toEqual({ isValid: false, code });
  });
});

describe('an ERC-681 URI', () => {
  it('gives its value in ether', () => {
    expect(
      parsePaymentUri(ETH, `ethereum:${ETH_ADDRESS}@1?value=2.5e16`),
    ).toEqual({ isValid: true, address: ETH_ADDRESS, amount: '0.025' });
  });

  it('gives only an address to a token withdrawal', () => {
    expect(parsePaymentUri(LINK, `ethereum:${ETH_ADDRESS}`)).toEqual({
      isValid: true,
      address: ETH_ADDRESS,
    });
  });

  it('does not turn a request for ether into a token amount', () => {
    expect(
      parsePaymentUri(LINK, `ethereum:${ETH_ADDRESS}?value=1e18`),
    ).toMatchObject({ code: 'uri_other_asset' });
  });

  it.each([
    ['uri_other_chain', `ethereum:${ETH_ADDRESS}@56`],
    ['uri_contract_call', `ethereum:${ETH_ADDRESS}/transfer?uint256=1`],
    ['uri_amount_invalid', `ethereum:${ETH_ADDRESS}?value=1e999999999`],
  ])('is refused with %s: %s', (code, uri) => {
    expect(parsePaymentUri(ETH, uri)).toEqual({ isValid: false, code });
  });
});

describe('a SEP-7 URI', () => {
  const uri = `web+stellar:pay?destination=${XLM_ADDRESS}`;

  it('gives its destination, amount and memo', () => {
    expect(parsePaymentUri(XLM, `${uri}&amount=120.5&memo=order%2024`)).toEqual(
      {
        isValid: true,
        address: XLM_ADDRESS,
        amount: '120.5',
        memo: 'order 24',
      },
    );
  });

  it('is refused if it requests an issued asset', () => {
    expect(
      parsePaymentUri(XLM, `${uri}&asset_code=USD&asset_issuer=${XLM_ADDRESS}`),
    ).toMatchObject({ code: 'uri_other_asset' });
  });

  it('is refused if its memo is a hash', () => {
    expect(
      parsePaymentUri(XLM, `${uri}&memo=AA&memo_type=MEMO_HASH`),
    ).toMatchObject({ code: 'uri_feature_unsupported' });
  });
});
