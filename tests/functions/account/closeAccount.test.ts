import { fundAccount } from '../../../dev/accounts/fundAccount';
import { issueMfaCode } from '../../../dev/accounts/issueMfaCode';
import { collectionDefinitions } from '../../../domain/contract';
import type { Payout } from '../../../domain/transfers/custodyTypes';
import { deleteExpiredArchive } from '../../../functions/src/account/archive';
import { closeAccount } from '../../../functions/src/account/closeAccount';
import { setUpHostedExchange } from '../../support/setUpHostedExchange';
import { startHostedExchange } from '../../support/startHostedExchange';
import type { TestUser } from '../../support/TestExchange';
import { uploadPhoto } from '../../support/uploadPhoto';

const exchange = setUpHostedExchange(startHostedExchange);
let user: TestUser;

beforeEach(async () => {
  exchange.clock.setTime(Date.parse('2030-06-01T00:00:00Z'));
  user = await exchange.createUser();
});

async function requestDeletion() {
  const mfaCode = await issueMfaCode(exchange.dependencies, user);
  await user.call('requestDeletion', { mfaCode });
}

const closeUserAccount = () =>
  closeAccount(exchange.dependencies, user.userId, () => {});

const getRecordRef = (collection: string, id: string) =>
  exchange.dependencies.firestore.collection(collection).doc(id);

/** Stores a document that has only the fields which closure reads. */
const storeRecord = (collection: string, userId = user.userId) =>
  getRecordRef(collection, userId).set({ id: userId, userId });

async function readRetentionYear(collection: string) {
  const archivedRecord = await exchange.readDocument(
    'archivedRecords',
    `${collection}_${user.userId}`,
  );
  return new Date(Number(archivedRecord?.retainUntil)).getUTCFullYear();
}

it('refuses an account that has not asked for deletion', async () => {
  await expect(closeUserAccount()).rejects.toMatchObject({
    code: 'deletion_not_requested',
  });
});

it('refuses an account that received a deposit after the request', async () => {
  await requestDeletion();
  await fundAccount(exchange.dependencies, user.userId, {
    balances: { KRW: '10000' },
  });

  await expect(closeUserAccount()).rejects.toMatchObject({
    code: 'deletion_blocked',
  });
});

it('leaves no document in a collection that its owner can read', async () => {
  // Balances belong to the ledger, and the league tests cover its entries.
  const collections = Object.entries(collectionDefinitions)
    .filter(([, { access }]) => access.startsWith('owner'))
    .map(([name]) => name)
    .filter(name => !['users', 'balances', 'leagueEntries'].includes(name));
  await Promise.all(collections.map(collection => storeRecord(collection)));
  await requestDeletion();

  await closeUserAccount();

  const snapshots = await Promise.all(
    [...collections, 'users'].map(name =>
      getRecordRef(name, user.userId).get(),
    ),
  );
  expect(
    snapshots.filter(({ exists }) => exists).map(({ ref }) => ref.path),
  ).toEqual([]);
});

it('archives more records than one transaction holds', async () => {
  const batch = exchange.dependencies.firestore.batch();
  for (let index = 0; index < 201; index++) {
    const id = `fill${index}`;
    batch.set(getRecordRef('fills', id), { id, userId: user.userId });
  }
  await batch.commit();
  await requestDeletion();

  await closeUserAccount();

  expect(
    await exchange.readDocuments('archivedRecords', [
      'collection',
      '==',
      'fills',
    ]),
  ).toHaveLength(201);
});

describe('payouts', () => {
  async function closeAccountWithPayout(kind: Payout['kind']) {
    await storeRecord('payouts');
    await exchange.updateDocument('payouts', user.userId, { kind });
    await requestDeletion();
    await closeUserAccount();
  }

  it("moves a withdrawal's payout to the archive for 15 years", async () => {
    await closeAccountWithPayout('withdrawal');

    expect(await exchange.readDocuments('payouts')).toEqual([]);
    expect(await readRetentionYear('payouts')).toBe(2045);
  });

  it("keeps a deposit's return payout", async () => {
    await closeAccountWithPayout('deposit_return');

    expect(await exchange.readDocuments('payouts')).toHaveLength(1);
  });
});

describe('a closed account', () => {
  let photoRef: string;

  beforeEach(async () => {
    photoRef = await uploadPhoto(user, 'enquiry');
    await storeRecord('fills');
    await storeRecord('fills', 'otherUser');
    await requestDeletion();
    await closeUserAccount();
  });

  it('cannot sign in', async () => {
    await expect(exchange.signInWithPasswordOnly(user)).rejects.toThrow(
      'EMAIL_NOT_FOUND',
    );
  });

  it('has its trade records archived for 15 years', async () => {
    expect(await readRetentionYear('fills')).toBe(2045);
  });

  it('has its identity archived for 5 years', async () => {
    expect(await readRetentionYear('users')).toBe(2035);
  });

  it('frees its bank account for another user', async () => {
    expect(await exchange.readDocuments('bankAccountClaims')).toEqual([]);
  });

  it("leaves other users' records", async () => {
    expect(await exchange.readDocuments('fills')).toMatchObject([
      { userId: 'otherUser' },
    ]);
  });

  describe('after 5 years', () => {
    beforeEach(async () => {
      exchange.clock.setTime(Date.parse('2035-06-02T00:00:00Z'));
      await deleteExpiredArchive(exchange.dependencies);
    });

    it('has only trade records in the archive', async () => {
      expect(await exchange.readDocuments('archivedRecords')).toMatchObject([
        { collection: 'fills' },
      ]);
    });

    it('has no photo file', async () => {
      const { photoStorage } = exchange.dependencies;

      expect(await photoStorage.readSizeBytes(photoRef)).toBeUndefined();
    });
  });
});
