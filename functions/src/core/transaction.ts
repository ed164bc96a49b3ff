import type { Transaction } from 'firebase-admin/firestore';
import type { CollectionName, DocumentOf } from '../../../domain/contract';
import type { EpochMs } from '../../../domain/time/duration';
import type { ServerDependencies } from './dependencies';

export interface TransactionScope extends ServerDependencies {
  transaction: Transaction;
  /** One time for everything that this attempt writes. */
  now: EpochMs;
}

/** `commitLedger` is the only writer of the two excluded collections. */
type WritableCollection = Exclude<CollectionName, 'balances' | 'ledgerEntries'>;

/**
 * Firestore reruns `operation` on contention, so it must have no effect
 * outside the transaction, and must finish reading before its first write.
 */
export function runTransaction<Result>(
  dependencies: ServerDependencies,
  operation: (scope: TransactionScope) => Promise<Result> | Result,
): Promise<Result> {
  return dependencies.firestore.runTransaction(async transaction =>
    operation({ ...dependencies, transaction, now: dependencies.clock.now() }),
  );
}

/** Creates or replaces a document. */
export function setDocument<Name extends WritableCollection>(
  { firestore, transaction }: TransactionScope,
  collection: Name,
  document: DocumentOf<Name>,
): void {
  transaction.set(firestore.collection(collection).doc(document.id), document);
}

/** Fails the transaction if the document exists. */
export function createDocument<Name extends WritableCollection>(
  { firestore, transaction }: TransactionScope,
  collection: Name,
  document: DocumentOf<Name>,
): void {
  transaction.create(
    firestore.collection(collection).doc(document.id),
    document,
  );
}

export function deleteDocument(
  { firestore, transaction }: TransactionScope,
  collection: WritableCollection,
  id: string,
): void {
  transaction.delete(firestore.collection(collection).doc(id));
}
