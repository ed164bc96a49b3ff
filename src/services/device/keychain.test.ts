import { NativeModules } from 'react-native';
import { keychain } from './keychain';

jest.mock('react-native-keychain', () => {
  jest.requireActual('react-native').NativeModules.RNKeychainManager = {
    getSupportedBiometryType: jest.fn(),
    setGenericPasswordForOptions: jest.fn(),
    getGenericPasswordForOptions: jest.fn(),
    resetGenericPasswordForOptions: jest.fn(),
  };
  return jest.requireActual('react-native-keychain');
});

interface Entry {
  service: string;
  accessControl?: string;
  password: string;
}

const PROMPT = { title: 'Unlock Naru', cancelLabel: 'Cancel' };
const nativeKeychain: Record<
  | 'getSupportedBiometryType'
  | `${'set' | 'get' | 'reset'}GenericPasswordForOptions`,
  jest.Mock
> = NativeModules.RNKeychainManager;
const entries = new Map<string, Entry>();

beforeEach(() => {
  entries.clear();
  nativeKeychain.setGenericPasswordForOptions.mockImplementation(
    async (options, _username, password) =>
      entries.set(options.service, { ...options, password }),
  );
  nativeKeychain.getGenericPasswordForOptions.mockImplementation(
    async ({ service }) => entries.get(service) ?? false,
  );
  nativeKeychain.resetGenericPasswordForOptions.mockImplementation(
    async ({ service }) => entries.delete(service),
  );
});

it('reads back the saved secret', async () => {
  await keychain.saveSecret('{"token":"나루"}');

  expect(await keychain.readSecret(PROMPT)).toEqual({
    status: 'unlocked',
    secret: '{"token":"나루"}',
  });
});

it("fits the biometric entry of a long secret in Android's 245 bytes", async () => {
  await keychain.saveSecret('x'.repeat(4000));

  const biometricEntry = [...entries.values()].find(
    entry => entry.accessControl === 'BiometryCurrentSet',
  );
  expect(biometricEntry?.password).toHaveLength(44);
});

it('stores the secret in no entry as plaintext', async () => {
  await keychain.saveSecret('refresh-token');

  expect(JSON.stringify([...entries.values()])).not.toContain('refresh-token');
});

it('passes the translated prompt to the system', async () => {
  await keychain.readSecret({ title: '잠금 해제', cancelLabel: '취소' });

  expect(nativeKeychain.getGenericPasswordForOptions).toHaveBeenCalledWith(
    expect.objectContaining({
      authenticationPrompt: { title: '잠금 해제', cancel: '취소' },
    }),
  );
});

it('reports missing when nothing is saved', async () => {
  expect(await keychain.readSecret(PROMPT)).toEqual({ status: 'missing' });
});

it('leaves no entry after removal', async () => {
  await keychain.saveSecret('secret');

  await keychain.removeSecret();

  expect(entries.size).toBe(0);
});

it.each([
  ['E_AUTH_CANCELED', 'cancelled'],
  ['E_BIOMETRIC_LOCKOUT', 'lockedOut'],
  ['E_BIOMETRIC_LOCKOUT_PERMANENT', 'lockedOut'],
  ['E_AUTH_INVALIDATED', 'failed'],
])('reports a read error %s as %s', async (code, status) => {
  nativeKeychain.getGenericPasswordForOptions.mockRejectedValue({ code });

  expect(await keychain.readSecret(PROMPT)).toEqual({ status });
});

it('reports a refused write', async () => {
  nativeKeychain.setGenericPasswordForOptions.mockRejectedValue({
    code: 'E_PASSCODE_NOT_SET',
  });

  expect(await keychain.saveSecret('secret')).toBe('failed');
});

it('reports a refused removal', async () => {
  nativeKeychain.resetGenericPasswordForOptions.mockRejectedValue({
    code: 'E_STORAGE_ACCESS_ERROR',
  });

  expect(await keychain.removeSecret()).toBe('failed');
});

it.each([
  ['FaceID', 'face'],
  ['TouchID', 'fingerprint'],
  ['Face', 'face'],
  ['Fingerprint', 'fingerprint'],
  [null, 'none'],
])('reports the biometry type %s as %s', async (type, expectedKind) => {
  nativeKeychain.getSupportedBiometryType.mockResolvedValue(type);

  expect(await keychain.getBiometryKind()).toBe(expectedKind);
});
