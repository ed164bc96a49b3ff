import type * as z from 'zod';

/**
 * Which clients can use a collection. firestore.rules enforces it, and the
 * rules tests compare the two for every collection.
 *
 * - `public`: anyone reads.
 * - `owner`: the user in the `userId` field reads, in a live MFA session.
 * - `ownerWritable`: as `owner`, and that user writes validated fields.
 * - `server`: no client reads or writes.
 */
export type CollectionAccess = 'public' | 'owner' | 'ownerWritable' | 'server';

/** Every document repeats its document id in `id`. */
export interface StoredDocument {
  id: string;
}

export interface CollectionDefinition<Document extends StoredDocument> {
  access: CollectionAccess;
  /** Carries the type only; never set. */
  documentType?: Document;
}

export function defineCollection<Document extends StoredDocument>(
  access: CollectionAccess,
): CollectionDefinition<Document> {
  return { access };
}

/**
 * What a callable requires of its caller.
 *
 * - `password`: any Firebase ID token, with or without an MFA session.
 * - `session`: a live MFA session. Frozen accounts pass.
 * - `active`: `session`, and the account is neither frozen nor closing.
 * - `verified`: `active`, and `kycState` is `approved`.
 * - `staff`: `active`, and the account has the staff role.
 */
export type CallableAccess =
  'password' | 'session' | 'active' | 'verified' | 'staff';

export interface CallableDefinition<
  Access extends CallableAccess = CallableAccess,
  Schema extends z.ZodType = z.ZodType,
  Response = unknown,
> {
  access: Access;
  requestSchema: Schema;
  /** Carries the type only; never set. */
  responseType?: Response;
}

/** Usage: `defineCallable('session', requestSchema).returns<Response>()`. */
export function defineCallable<
  Access extends CallableAccess,
  Schema extends z.ZodType,
>(access: Access, requestSchema: Schema) {
  return {
    returns: <Response>(): CallableDefinition<Access, Schema, Response> => ({
      access,
      requestSchema,
    }),
  };
}

/** What one product area shares between the app, server and back office. */
export interface AreaContract {
  collections: Record<string, CollectionDefinition<StoredDocument>>;
  callables: Record<string, CallableDefinition>;
  /** Refusals that the app translates. */
  errorCodes: readonly string[];
  /** Refusals that only the back office can receive. */
  staffErrorCodes: readonly string[];
}
