import { Firestore } from 'firebase-admin/firestore';
import { configureFirestore } from '../../../functions/src/core/firestore';

/** The fields of Firestore's RPC messages that observers use. */
interface FirestoreMessage {
  documents?: unknown[];
  document?: unknown;
  writes?: unknown[];
  transaction?: Uint8Array;
  newTransaction?: unknown;
}

/** Called as an RPC starts. Returns a listener for each of its responses. */
export type FirestoreObserver = (
  methodName: string,
  request: FirestoreMessage,
) => (response: FirestoreMessage) => void;

/** The part of the gRPC client's `CallProperties` that is used here. */
interface CallProperties {
  argument?: FirestoreMessage;
  methodDefinition: {
    path: string;
    responseDeserialize(bytes: Buffer): FirestoreMessage;
  };
}

/** Observes at the gRPC layer, so that no read or write can be missed. */
export function createObservedFirestore(
  projectId: string,
  observeCall: FirestoreObserver,
): Firestore {
  function transformCall(call: CallProperties): CallProperties {
    const { methodDefinition, argument = {} } = call;
    const methodName = methodDefinition.path.replace(/.*\//, '');
    const observeResponse = observeCall(methodName, argument);
    function responseDeserialize(bytes: Buffer) {
      const response = methodDefinition.responseDeserialize(bytes);
      observeResponse(response);
      return response;
    }
    return {
      ...call,
      methodDefinition: { ...methodDefinition, responseDeserialize },
    };
  }
  return configureFirestore(
    new Firestore({
      projectId,
      'grpc.callInvocationTransformer': transformCall,
    }),
  );
}
