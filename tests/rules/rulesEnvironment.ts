import {
  initializeTestEnvironment,
  type RulesTestEnvironment,
} from '@firebase/rules-unit-testing';
import { doc, setDoc, setLogLevel, type Firestore } from 'firebase/firestore';
import { readFileSync } from 'node:fs';

import { HOUR_MS } from '../../domain/time/duration';

/** Each client's uid and token claims. `owner` owns every seeded document. */
const IDENTITIES = {
  anotherUser: ['other', { sessionId: 'otherSession' }],
  passwordOnly: ['owner', {}],
  expiredSession: ['owner', { sessionId: 'expiredSession' }],
  revokedSession: ['owner', { sessionId: 'deletedSession' }],
  anotherUsersSession: ['owner', { sessionId: 'otherSession' }],
  // Last, so that its delete cannot be why another client's is denied.
  owner: ['owner', { sessionId: 'ownerSession' }],
} as const;

export const ALL_CLIENTS = ['visitor', ...Object.keys(IDENTITIES)];

export function setUpRulesEnvironment() {
  let environment: RulesTestEnvironment;
  let databases: Record<string, Firestore>;

  function seedDocument(path: string, fields: object) {
    return environment.withSecurityRulesDisabled(context =>
      setDoc(doc(context.firestore(), path), fields),
    );
  }

  beforeAll(async () => {
    // The SDK logs every denied write.
    setLogLevel('silent');
    environment = await initializeTestEnvironment({
      projectId: 'demo-rules',
      firestore: { rules: readFileSync('firestore.rules', 'utf8') },
    });
    await environment.clearFirestore();
    await seedDocument('sessions/ownerSession', {
      userId: 'owner',
      expiresAt: Date.now() + HOUR_MS,
    });
    await seedDocument('sessions/otherSession', {
      userId: 'other',
      expiresAt: Date.now() + HOUR_MS,
    });
    await seedDocument('sessions/expiredSession', {
      userId: 'owner',
      expiresAt: Date.now() - 1000,
    });
    databases = { visitor: environment.unauthenticatedContext().firestore() };
    for (const [name, [userId, claims]] of Object.entries(IDENTITIES)) {
      databases[name] = environment
        .authenticatedContext(userId, claims)
        .firestore();
    }
  });

  afterAll(() => environment.cleanup());

  /** Runs `operation` as every client, and returns those that it allows. */
  async function listAllowedClients(
    operation: (database: Firestore) => Promise<unknown>,
  ) {
    const allowedClients: string[] = [];
    for (const name of ALL_CLIENTS) {
      try {
        await operation(databases[name]);
        allowedClients.push(name);
      } catch (error) {
        if (error.code !== 'permission-denied') {
          throw error;
        }
      }
    }
    return allowedClients;
  }

  return { seedDocument, listAllowedClients };
}
