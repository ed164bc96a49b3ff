import * as z from 'zod';
import {
  callableDefinitions,
  type CallableName,
} from '../../../domain/contract';

type JsonSchema = z.core.JSONSchema.JSONSchema;

const SAMPLE_ID = 'unknown-id-0001';
export const SAMPLE_DECIMAL = '10000';

/** Fields whose format a JSON schema does not describe. */
const SAMPLES_BY_FIELD: Record<string, unknown> = {
  accountNumber: '1101234567890',
  alias: 'moonrun',
  bankAccountNo: '1101234567890',
  bankCode: '088',
  birthDate: '1990-01-01',
  code: '123456',
  email: 'support@naru.example',
  legalName: 'Test Trader',
  mfaCode: '123456',
  phone: '010-1234-5678',
  recoveryCode: '0123456789ABCDEF',
  symbol: 'BTC',
};

function createSampleString({ format, pattern = '' }: JsonSchema): string {
  if (format === 'date') {
    return '2027-01-01';
  }
  return new RegExp(pattern, 'u').test(SAMPLE_ID) ? SAMPLE_ID : SAMPLE_DECIMAL;
}

function createSample(schema: JsonSchema): unknown {
  const [firstVariant] = schema.oneOf ?? schema.anyOf ?? [];
  const fixedValue = schema.const ?? schema.enum?.[0];
  if (firstVariant || fixedValue !== undefined) {
    return fixedValue ?? createSample(firstVariant);
  }
  switch (schema.type) {
    case 'object':
      return Object.fromEntries(
        Object.entries(schema.properties ?? {}).map(([field, fieldSchema]) => [
          field,
          SAMPLES_BY_FIELD[field] ?? createSample(fieldSchema),
        ]),
      );
    case 'array':
      return [createSample(schema.items)];
    case 'string':
      return createSampleString(schema);
    case 'boolean':
      return true;
    default:
      return 1;
  }
}

/** Requests whose fields depend on each other. */
const SAMPLES_BY_CALLABLE: Partial<Record<CallableName, object>> = {
  executeOrderCommands: {
    commands: [
      {
        type: 'place',
        idempotencyKey: SAMPLE_ID,
        marketId: SAMPLE_ID,
        side: 'buy',
        price: SAMPLE_DECIMAL,
        qty: SAMPLE_DECIMAL,
      },
      { type: 'cancel', marketId: SAMPLE_ID, orderId: SAMPLE_ID },
    ],
  },
};

/** Returns a request that passes the schema and names no existing record. */
export function createSampleRequest(name: CallableName): object {
  const schema = z.toJSONSchema(callableDefinitions[name].requestSchema, {
    io: 'input',
  });
  return SAMPLES_BY_CALLABLE[name] ?? createSample(schema);
}
