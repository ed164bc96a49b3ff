import {
  callableDefinitions,
  type CallableName,
} from '../../../domain/contract';
import { RefusalError } from '../../../domain/core/RefusalError';
import { setUpHostedExchange } from '../../support/setUpHostedExchange';
import { startHostedExchange } from '../../support/startHostedExchange';
import { SAMPLE_DECIMAL, createSampleRequest } from './sampleRequests';

const INVALID_DECIMALS = [
  '1e4',
  '-10000',
  '+10000',
  '10,000',
  'NaN',
  '1'.repeat(33),
];
const INVALID_IDS = ['users/other', '..', '__name__', ''];
const OVERSIZED_STRING = 'x'.repeat(100_000);

const callableNames = Object.keys(callableDefinitions) as CallableName[];

/** Returns copies of `value` that each have one invalid part. */
function generateInvalidValues(value: unknown, field = ''): unknown[] {
  if (Array.isArray(value)) {
    return [
      {},
      Array(5001).fill(value[0]),
      ...value.flatMap(item =>
        generateInvalidValues(item).map(invalidItem => [invalidItem]),
      ),
    ];
  }
  if (typeof value === 'object') {
    return [
      'text',
      { ...value, unknownField: true },
      ...Object.entries(value).flatMap(([name, fieldValue]) =>
        generateInvalidValues(fieldValue, name).map(invalidValue => ({
          ...value,
          [name]: invalidValue,
        })),
      ),
    ];
  }
  return [
    { nested: true },
    -1,
    OVERSIZED_STRING,
    ...(value === SAMPLE_DECIMAL ? INVALID_DECIMALS : []),
    ...(/(Id|Ref)$/.test(field) && !/transactionId/i.test(field)
      ? INVALID_IDS
      : []),
  ];
}

const exchange = setUpHostedExchange(startHostedExchange, { scope: 'file' });

async function readUpdateTimes() {
  const collections = await exchange.dependencies.firestore.listCollections();
  const snapshots = await Promise.all(
    collections.map(collection => collection.select().get()),
  );
  return snapshots.flatMap(({ docs }) =>
    docs.map(({ ref, updateTime }) => `${ref.path} ${updateTime.valueOf()}`),
  );
}

describe('invalid input', () => {
  let staff;

  beforeAll(async () => {
    staff = await exchange.createUser({
      role: 'staff',
      balances: { KRW: '1000000', BTC: '1' },
    });
  });

  it.each(callableNames)(
    'is refused by %s with a code and no change',
    async name => {
      const sampleRequest = createSampleRequest(name);
      callableDefinitions[name].requestSchema.parse(sampleRequest);
      const updateTimesBefore = await readUpdateTimes();

      const unrefusedRequests = await Promise.all(
        generateInvalidValues(sampleRequest).map(async request => {
          const outcome = await staff.call(name, request).catch(error => error);
          const isRefusedBySchema =
            outcome instanceof RefusalError && 'field' in outcome.details;
          return isRefusedBySchema
            ? []
            : [`${JSON.stringify(request).slice(0, 300)}: ${outcome}`];
        }),
      );

      expect(unrefusedRequests.flat()).toEqual([]);
      expect(await readUpdateTimes()).toEqual(updateTimesBefore);
    },
  );
});

describe('a well-formed request that names no existing record', () => {
  it.each(callableNames)('causes no internal error in %s', async name => {
    const staff = await exchange.createUser({ role: 'staff' });

    const outcome = await staff
      .call(name, createSampleRequest(name))
      .catch(error => error);

    expect(String(outcome)).not.toContain('Callable failed');
  });
});
