import {
  httpsCallable,
  type Functions,
  type FunctionsError,
} from 'firebase/functions';
import {
  isErrorCode,
  type CallFunction,
  type ErrorCode,
} from '../domain/contract';
import { omitEmptyFields } from '../domain/core/omitEmptyFields';
import { RefusalError, type RefusalDetails } from '../domain/core/RefusalError';
import { SECOND_MS } from '../domain/time/duration';

export const CALL_TIMEOUT_MS = 15 * SECOND_MS;

const ERROR_CODE_BY_STATUS: Record<string, ErrorCode> = {
  'functions/deadline-exceeded': 'timeout',
  // The SDK reports a failed connection and a server crash alike.
  'functions/internal': 'no_response',
  'functions/unavailable': 'no_response',
  'functions/resource-exhausted': 'server_busy',
  'functions/unauthenticated': 'session_required',
};

function convertFunctionsError(error: FunctionsError): RefusalError {
  const refusal = error.details as
    { code?: unknown; details?: RefusalDetails } | undefined;
  if (isErrorCode(refusal?.code)) {
    return new RefusalError(refusal.code, refusal.details);
  }
  return new RefusalError(
    ERROR_CODE_BY_STATUS[error.code] ?? 'unexpected_error',
    {
      status: error.code,
    },
  );
}

export function createCallFunction(functions: Functions): CallFunction {
  return async (name, request) => {
    const callable = httpsCallable<unknown, never>(functions, name, {
      timeout: CALL_TIMEOUT_MS,
    });
    try {
      const response = await callable(omitEmptyFields(request));
      return omitEmptyFields(response.data);
    } catch (error) {
      throw convertFunctionsError(error as FunctionsError);
    }
  };
}
