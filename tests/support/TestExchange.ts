import {
  createAccount,
  type AccountOptions,
  type DevAccount,
} from '../../dev/accounts/createAccount';
import {
  signInWithCustomToken,
  signInWithPassword,
} from '../../dev/accounts/identityToolkit';
import { openDevSession } from '../../dev/accounts/openDevSession';
import { createCallFunction } from '../../dev/server/createCallFunction';
import type {
  CallFunction,
  CollectionName,
  DocumentOf,
} from '../../domain/contract';
import type { QueryFilter } from '../../domain/core/query';
import { createEmptyBalance, getBalanceId } from '../../domain/ledger/accounts';
import type { ServerDependencies } from '../../functions/src/core/dependencies';
import {
  getDocumentRef,
  readDocument,
  readQuery,
} from '../../functions/src/core/firestore';

export interface TestSession {
  sessionId: string;
  /** Signs a Firebase client in to this session. */
  customToken: string;
  idToken: string;
  call: CallFunction;
}

export type TestUser = DevAccount & TestSession;

/** Arranges and inspects the data of one exchange, and calls its functions. */
export class TestExchange {
  readonly dependencies: ServerDependencies;
  readonly functionsUrl: string;
  readonly callAsVisitor: CallFunction;

  constructor(dependencies: ServerDependencies, functionsUrl: string) {
    this.dependencies = dependencies;
    this.functionsUrl = functionsUrl;
    this.callAsVisitor = createCallFunction(functionsUrl);
  }

  /** Creates an approved user who has a live MFA session. */
  async createUser(options: AccountOptions = {}): Promise<TestUser> {
    const account = await createAccount(this.dependencies, options);
    return { ...account, ...(await this.openSession(account)) };
  }

  /** Opens a session of `account` on another device. */
  async openSession({
    userId,
  }: Pick<DevAccount, 'userId'>): Promise<TestSession> {
    const session = await openDevSession(this.dependencies, userId);
    const idToken = await signInWithCustomToken(session.customToken);
    return {
      ...session,
      idToken,
      call: createCallFunction(this.functionsUrl, idToken),
    };
  }

  async signInWithPasswordOnly({
    email,
    password,
  }: Pick<DevAccount, 'email' | 'password'>) {
    return createCallFunction(
      this.functionsUrl,
      await signInWithPassword(email, password),
    );
  }

  readDocument<Name extends CollectionName>(collection: Name, id: string) {
    return readDocument(this.dependencies, collection, id);
  }

  readDocuments<Name extends CollectionName>(
    collection: Name,
    ...filters: QueryFilter<Name>[]
  ) {
    return readQuery(this.dependencies, { collection, filters });
  }

  async readBalance({ userId }: { userId: string }, symbol: string) {
    const key = { userId, symbol };
    return (
      (await this.readDocument('balances', getBalanceId(key))) ??
      createEmptyBalance(key)
    );
  }

  async setDocument<Name extends CollectionName>(
    collection: Name,
    document: DocumentOf<Name>,
  ) {
    await getDocumentRef(
      this.dependencies.firestore,
      collection,
      document.id,
    ).set(document);
  }

  async updateDocument<Name extends CollectionName>(
    collection: Name,
    id: string,
    fields: Partial<DocumentOf<Name>>,
  ) {
    await this.dependencies.firestore
      .collection(collection)
      .doc(id)
      .update(fields);
  }

  async deleteDocument(collection: CollectionName, id: string) {
    await getDocumentRef(this.dependencies.firestore, collection, id).delete();
  }
}
