import {
  Firestore,
  type ReadOnlyTransactionOptions,
  type ReadWriteTransactionOptions,
  type Transaction,
} from 'firebase-admin/firestore';

const MAX_ATTEMPT_COUNT = 5;

/**
 * The SDK reruns a transaction that Firestore has closed on contention, but
 * recognises only production's message for it. This adds the emulator's.
 */
export class EmulatorFirestore extends Firestore {
  override async runTransaction<Result>(
    operation: (transaction: Transaction) => Promise<Result>,
    options?: ReadWriteTransactionOptions | ReadOnlyTransactionOptions,
  ): Promise<Result> {
    for (let attempt = 1; ; attempt += 1) {
      try {
        return await super.runTransaction(operation, options);
      } catch (error) {
        const wasClosed = /Transaction is invalid or closed/.test(
          String(error),
        );
        if (!wasClosed || attempt === MAX_ATTEMPT_COUNT) {
          throw error;
        }
      }
    }
  }
}
