import { parsePaymentUri } from '../../domain/addresses/parsePaymentUri';
import { validateAddress } from '../../domain/addresses/validateAddress';
import { validateDestination } from '../../domain/addresses/validateDestination';
import { INITIAL_ASSETS } from '../../domain/reference/initialAssets';
import { listVectorFiles, readVectorFile } from './vectorFiles';

interface Vector {
  valid: boolean;
  reason: string;
}

interface AddressVector extends Vector {
  asset: string;
  address: string;
}

interface UriVector extends Vector {
  asset: string;
  uri: string;
  expected: { address: string; amount: string | null } | null;
}

interface TagVector extends Vector {
  address: string;
  tag: string;
  xAddress: string | null;
}

function getAsset(symbol: string) {
  const asset = INITIAL_ASSETS.find(candidate => candidate.symbol === symbol);
  if (!asset) {
    throw new Error(`A vector names an unknown asset: symbol=${symbol}`);
  }
  return asset;
}

describe.each(listVectorFiles('addresses'))('%s', fileName => {
  const vectors: AddressVector[] = JSON.parse(readVectorFile(fileName));

  it.each(vectors)('$asset $address: $reason', ({ asset, address, valid }) => {
    expect(validateAddress(getAsset(asset).network, address).isValid).toBe(
      valid,
    );
  });
});

describe.each(listVectorFiles('paymentUris'))('%s', fileName => {
  const vectors: UriVector[] = JSON.parse(readVectorFile(fileName));

  it.each(vectors)('$asset: $reason', ({ asset, uri, expected }) => {
    const result = parsePaymentUri(getAsset(asset), uri);
    const fields = result.isValid
      ? { address: result.address, amount: result.amount ?? null }
      : null;

    expect(fields).toEqual(expected);
  });
});

describe.each(listVectorFiles('destinationTags'))('%s', fileName => {
  const vectors: TagVector[] = JSON.parse(readVectorFile(fileName));

  it.each(vectors)('tag $tag: $reason', ({ address, tag, valid }) => {
    expect(
      validateDestination(getAsset('XRP'), { address, memo: tag }).isValid,
    ).toBe(valid);
  });

  it.each(vectors.filter(vector => vector.xAddress))(
    'the X-address holds tag $tag',
    ({ address, tag, xAddress }) => {
      expect(
        validateDestination(getAsset('XRP'), { address: xAddress ?? '' }),
      ).toEqual({ isValid: true, address, memo: tag });
    },
  );
});
