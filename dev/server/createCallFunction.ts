import type { CallFunction, ErrorCode } from '../../domain/contract';
import { omitEmptyFields } from '../../domain/core/omitEmptyFields';
import {
  RefusalError,
  type RefusalDetails,
} from '../../domain/core/RefusalError';

interface CallableReply {
  result: never;
  error?: {
    status: string;
    details?: { code: ErrorCode; details: RefusalDetails };
  };
}

/** A client of the callable protocol. Without `idToken` it is a visitor. */
export function createCallFunction(
  functionsUrl: string,
  idToken?: string,
): CallFunction {
  return async (name, request) => {
    const response = await fetch(`${functionsUrl}/${name}`, {
      method: 'POST',
      headers: {
        'content-type': 'application/json',
        ...(idToken && { authorization: `Bearer ${idToken}` }),
      },
      body: JSON.stringify({ data: request }),
    });
    const { result, error } = (await response.json()) as CallableReply;
    if (error?.details) {
      throw new RefusalError(error.details.code, error.details.details);
    }
    if (error) {
      throw new Error(`Callable failed: name=${name}, status=${error.status}`);
    }
    return omitEmptyFields(result);
  };
}
