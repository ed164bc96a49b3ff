import { MAX_DECIMAL_LENGTH } from '../core/schemas';
import { Decimal, type DecimalString } from '../money/decimal';
import type { Asset, Network } from '../reference/types';
import { splitUri, type UriParts } from './splitUri';
import { createFailure, type ValidationResult } from './types';
import { validateAddress } from './validateAddress';
import type { Destination } from './validateDestination';

export interface PaymentRequest extends Destination {
  /** In whole coins. It can have more decimals than the asset allows. */
  amount?: DecimalString;
}

type RequestResult = ValidationResult<PaymentRequest>;

const ETHEREUM_MAINNET_ID = '1';
const WEI_PER_ETHER = '1e18';
const PLAIN_AMOUNT_PATTERN = /^(\d+\.?\d*|\.\d+)$/;
const WEI_AMOUNT_PATTERN = /^\d+(\.\d+)?(e\d{1,2})?$/i;

/** A URI's amount is always in the network's own coin, never in a token. */
const SCHEMES = new Map<string, { network: Network; nativeSymbol: string }>([
  ['bitcoin', { network: 'bitcoin', nativeSymbol: 'BTC' }],
  ['dogecoin', { network: 'dogecoin', nativeSymbol: 'DOGE' }],
  ['ethereum', { network: 'ethereum', nativeSymbol: 'ETH' }],
  ['litecoin', { network: 'litecoin', nativeSymbol: 'LTC' }],
  ['ripple', { network: 'xrpl', nativeSymbol: 'XRP' }],
  ['solana', { network: 'solana', nativeSymbol: 'SOL' }],
  ['tron', { network: 'tron', nativeSymbol: 'TRX' }],
  ['web+cardano', { network: 'cardano', nativeSymbol: 'ADA' }],
  ['web+stellar', { network: 'stellar', nativeSymbol: 'XLM' }],
  ['xrpl', { network: 'xrpl', nativeSymbol: 'XRP' }],
  ['zilliqa', { network: 'zilliqa', nativeSymbol: 'ZIL' }],
]);

function createRequest(
  destination: Destination,
  amountText: string | undefined,
): RequestResult {
  if (amountText === undefined) {
    return { isValid: true, ...destination };
  }
  if (!PLAIN_AMOUNT_PATTERN.test(amountText)) {
    return createFailure('uri_amount_invalid');
  }
  const amount = new Decimal(amountText).toFixed();
  return { isValid: true, ...destination, amount };
}

/** BIP-21, and the schemes of other networks that copy its syntax. */
function readBip21Request({ path, parameters }: UriParts): RequestResult {
  if (parameters.has('spl-token')) {
    return createFailure('uri_other_asset');
  }
  const hasRequiredExtension = [...parameters.keys()].some(name =>
    name.startsWith('req-'),
  );
  // A Lightning-only request has no on-chain address.
  if (hasRequiredExtension || path === '') {
    return createFailure('uri_feature_unsupported');
  }
  return createRequest(
    { address: path, memo: parameters.get('dt') },
    parameters.get('amount'),
  );
}

function readErc681Request({ path, parameters }: UriParts): RequestResult {
  // With a function name, the address is the contract's, not the recipient's.
  if (path.includes('/')) {
    return createFailure('uri_contract_call');
  }
  const [address = '', chainId = ETHEREUM_MAINNET_ID] = path
    .replace(/^pay-/, '')
    .split('@');
  if (chainId !== ETHEREUM_MAINNET_ID) {
    return createFailure('uri_other_chain');
  }
  const wei = parameters.get('value');
  if (wei !== undefined && !WEI_AMOUNT_PATTERN.test(wei)) {
    return createFailure('uri_amount_invalid');
  }
  return createRequest(
    { address },
    wei && Decimal.div(wei, WEI_PER_ETHER).toFixed(),
  );
}

function readSep7Request({ path, parameters }: UriParts): RequestResult {
  if (parameters.has('asset_issuer')) {
    return createFailure('uri_other_asset');
  }
  const hasBinaryMemo = /HASH|RETURN/i.test(parameters.get('memo_type') ?? '');
  if (path !== 'pay' || hasBinaryMemo) {
    return createFailure('uri_feature_unsupported');
  }
  return createRequest(
    {
      address: parameters.get('destination') ?? '',
      memo: parameters.get('memo'),
    },
    parameters.get('amount'),
  );
}

function readRequest(network: Network, uri: UriParts): RequestResult {
  switch (network) {
    case 'ethereum':
      return readErc681Request(uri);
    case 'stellar':
      return readSep7Request(uri);
    default:
      return readBip21Request(uri);
  }
}

/** No supported address contains a colon. */
export function isPaymentUri(text: string): boolean {
  return text.includes(':');
}

/** Returns what a scanned or pasted URI fills into a withdrawal of `asset`. */
export function parsePaymentUri(
  asset: Pick<Asset, 'symbol' | 'network'>,
  text: string,
): RequestResult {
  const uri = splitUri(text);
  const scheme = uri && SCHEMES.get(uri.scheme);
  if (!scheme) {
    return createFailure('uri_malformed');
  }
  if (scheme.network !== asset.network) {
    return createFailure('uri_other_asset');
  }
  const request = readRequest(asset.network, uri);
  if (!request.isValid) {
    return request;
  }
  if (request.amount && scheme.nativeSymbol !== asset.symbol) {
    return createFailure('uri_other_asset');
  }
  if (request.amount && request.amount.length > MAX_DECIMAL_LENGTH) {
    return createFailure('uri_amount_invalid');
  }
  const addressResult = validateAddress(asset.network, request.address);
  return addressResult.isValid ? request : addressResult;
}
