import type { Request } from 'firebase-functions/https';
import type { ErrorCode } from '../../../../domain/contract';
import { RefusalError } from '../../../../domain/core/RefusalError';
import { transferEventSchema } from '../../../../domain/transfers/transferEvent';
import type { ServerDependencies } from '../../core/dependencies';
import { parseRequest } from '../../core/parseRequest';
import type { HttpHandler } from '../../core/serverArea';
import { applyTransferEvent } from './applyTransferEvent';
import {
  SIGNATURE_HEADER,
  TIMESTAMP_HEADER,
  isSignatureValid,
} from './eventSignature';

/** Every other refusal is a 400. */
const HTTP_STATUS_BY_CODE: Partial<Record<ErrorCode, number>> = {
  signature_invalid: 401,
  not_found: 404,
  customer_frozen: 409,
  payout_not_claimed: 409,
  payout_unavailable: 409,
  transfer_report_conflict: 409,
  withdrawals_paused: 409,
};

function assertSignedJson(
  request: Request,
  { settings, clock }: ServerDependencies,
): void {
  if (request.method !== 'POST' || !request.is('application/json')) {
    throw new RefusalError('invalid_request', {
      expected: 'POST with content-type application/json',
    });
  }
  const signedRequest = {
    timestamp: request.get(TIMESTAMP_HEADER) ?? '',
    signature: request.get(SIGNATURE_HEADER) ?? '',
    body: request.rawBody,
  };
  if (
    !isSignatureValid(settings.transferEventSecret, signedRequest, clock.now())
  ) {
    throw new RefusalError('signature_invalid');
  }
}

export const receiveTransferEvent: HttpHandler = async (
  request,
  response,
  dependencies,
) => {
  try {
    assertSignedJson(request, dependencies);
    const event = parseRequest(transferEventSchema, request.body);
    response.json(await applyTransferEvent(dependencies, event));
  } catch (error) {
    if (!(error instanceof RefusalError)) {
      throw error;
    }
    response
      .status(HTTP_STATUS_BY_CODE[error.code] ?? 400)
      .json({ code: error.code, details: error.details });
  }
};
