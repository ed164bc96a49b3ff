import { createHash } from 'node:crypto';
import type { CollectionName, DocumentOf } from '../../../domain/contract';
import { RefusalError } from '../../../domain/core/RefusalError';
import { readDocument, type ReadScope } from './firestore';

/** 128 bits of SHA-256, as hexadecimal. */
function hashJson(value: unknown): string {
  return createHash('sha256')
    .update(JSON.stringify(value))
    .digest('hex')
    .slice(0, 32);
}

/** Equal parts give an equal id, so that a retry finds its first record. */
export function deriveDocumentId(...parts: (string | number)[]): string {
  return hashJson(parts);
}

/**
 * Fingerprints a parsed request, whose key order its schema has fixed.
 * A retry carries a new `mfaCode`, so that field is left out.
 */
export function hashRequest(request: object): string {
  return hashJson({ ...request, mfaCode: undefined });
}

/** Refuses an idempotency key that was first used with other input. */
export function assertSameRequest(
  record: { requestHash?: string },
  request: object,
): void {
  if (record.requestHash !== hashRequest(request)) {
    throw new RefusalError('idempotency_key_reused');
  }
}

/** The collections whose documents store the hash of their request. */
type IdempotentCollection = {
  [Name in CollectionName]: DocumentOf<Name> extends { requestHash?: string }
    ? Name
    : never;
}[CollectionName];

/** Returns the record that an earlier attempt of `request` stored under `id`. */
export async function readFirstResult<Name extends IdempotentCollection>(
  scope: ReadScope,
  collection: Name,
  id: string,
  request: object,
): Promise<DocumentOf<Name> | undefined> {
  const record = await readDocument(scope, collection, id);
  if (record) {
    assertSameRequest(record, request);
  }
  return record;
}
