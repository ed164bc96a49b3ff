import { deleteDoc, doc, setDoc } from 'firebase/firestore';
import { setUpRulesEnvironment } from './rulesEnvironment';

const { seedDocument, listAllowedClients } = setUpRulesEnvironment();

function listWriters(path: string, fields: object) {
  return listAllowedClients(database => setDoc(doc(database, path), fields));
}

describe('preferences', () => {
  const path = 'preferences/owner';
  const preferences = {
    id: 'owner',
    userId: 'owner',
    favouriteMarketIds: ['btc_krw', 'zil_krw'],
    language: 'ko',
  };

  it('lets only the owner write valid fields', async () => {
    expect(await listWriters(path, preferences)).toEqual(['owner']);
  });

  it.each([
    ['an unknown field', { role: 'staff' }],
    ["another user's id", { userId: 'other' }],
    ['an unknown language', { language: 'fr' }],
    ['a favourite that is no market id', { favouriteMarketIds: ['<b>'] }],
    ['501 favourites', { favouriteMarketIds: Array(501).fill('btc_krw') }],
  ])('refuses %s', async (_, invalidFields) => {
    expect(
      await listWriters(path, { ...preferences, ...invalidFields }),
    ).toEqual([]);
  });
});

describe('deviceTokens', () => {
  const path = 'deviceTokens/owner_token-0001';
  const deviceToken = {
    id: 'owner_token-0001',
    userId: 'owner',
    token: 'token-0001',
    platform: 'ios',
    prefs: { fills: true, transfers: true, league: false },
    updatedAt: 1,
  };

  it('lets only the owner write valid fields', async () => {
    expect(await listWriters(path, deviceToken)).toEqual(['owner']);
  });

  it('lets only the owner delete a token', async () => {
    await seedDocument(path, deviceToken);

    expect(
      await listAllowedClients(database => deleteDoc(doc(database, path))),
    ).toEqual(['owner']);
  });

  it.each([
    ['an unknown field', { role: 'staff' }],
    ['a change of owner', { userId: 'other' }],
    ['a token that differs from the id', { token: 'token-0002' }],
    ['an unknown platform', { platform: 'watch' }],
    ['incomplete prefs', { prefs: { fills: true } }],
  ])('refuses %s', async (_, invalidFields) => {
    expect(
      await listWriters(path, { ...deviceToken, ...invalidFields }),
    ).toEqual([]);
  });
});
