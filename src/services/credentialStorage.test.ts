import { FakeKeychain } from '../../dev/fakes/FakeKeychain';
import { FakeStorage } from '../../dev/fakes/FakeStorage';
import { CredentialStorage } from './credentialStorage';

const PROMPT = { title: 'Unlock', cancelLabel: 'Cancel' };

let storage: FakeStorage;
let keychain: FakeKeychain;
let credentials: CredentialStorage;

const restartApp = () => new CredentialStorage(storage, keychain);

beforeEach(async () => {
  storage = new FakeStorage();
  keychain = new FakeKeychain();
  credentials = new CredentialStorage(storage, keychain);
  await credentials.setItem('user', 'token1');
});

it('restores tokens after a restart', async () => {
  expect(await restartApp().getItem('user')).toBe('token1');
});

it('starts signed out when the stored tokens are unreadable', async () => {
  await storage.setItem('authCredentials', '{');

  expect(await restartApp().getItem('user')).toBeNull();
});

it('stays in the key-value storage when the keychain refuses the tokens', async () => {
  keychain.saveResult = 'failed';

  await credentials.moveToKeychain();

  expect(await restartApp().getItem('user')).toBe('token1');
});

describe('in the keychain', () => {
  beforeEach(async () => {
    await credentials.moveToKeychain();
    await credentials.setItem('user', 'token2');
  });

  it('leaves no token in the key-value storage', async () => {
    expect(await storage.getItem('authCredentials')).toBeNull();
  });

  it('answers a read after a restart once it is unlocked', async () => {
    const restarted = restartApp();
    const pendingRead = restarted.getItem('user');

    await restarted.unlock(PROMPT);

    expect(await pendingRead).toBe('token2');
  });

  it('gives no token after a failed prompt', async () => {
    const restarted = restartApp();
    keychain.promptResult = 'lockedOut';

    await restarted.unlock(PROMPT);
    restarted.discard();

    expect(await restarted.getItem('user')).toBeNull();
  });

  it('needs no prompt after moving back', async () => {
    await credentials.moveToStorage();

    expect(await restartApp().getItem('user')).toBe('token2');
  });

  it('empties the keychain after moving back', async () => {
    await credentials.moveToStorage();

    expect(keychain.secret).toBeUndefined();
  });
});
