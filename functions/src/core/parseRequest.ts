import type * as z from 'zod';
import { isErrorCode } from '../../../domain/contract';
import { RefusalError } from '../../../domain/core/RefusalError';

/** Refuses with the first issue's code, and names its field. */
export function parseRequest<Schema extends z.ZodType>(
  schema: Schema,
  data: unknown,
): z.output<Schema> {
  const result = schema.safeParse(data);
  if (result.success) {
    return result.data;
  }
  const [issue] = result.error.issues;
  const code = isErrorCode(issue?.message) ? issue.message : 'invalid_request';
  throw new RefusalError(code, { field: issue?.path.join('.') ?? '' });
}
