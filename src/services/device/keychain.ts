import {
  ACCESS_CONTROL,
  ACCESSIBLE,
  BIOMETRY_TYPE,
  ERROR_CODE,
  STORAGE_TYPE,
  getGenericPassword,
  getSupportedBiometryType,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import type {
  BiometryKind,
  KeychainReadFailure,
  KeychainService,
} from './keychainTypes';
import { decryptSecret, encryptSecret } from './secretEncryption';

const USERNAME = 'naru';

// RSA is Android's only biometric storage that writes without a prompt, and it
// holds at most 245 bytes. So biometrics guard a key, and the secret is stored
// in a second entry, encrypted with that key.
const KEY_ENTRY = {
  service: 'naru.secret.key',
  accessible: ACCESSIBLE.WHEN_PASSCODE_SET_THIS_DEVICE_ONLY,
  accessControl: ACCESS_CONTROL.BIOMETRY_CURRENT_SET,
  storage: STORAGE_TYPE.RSA,
};

const CIPHERTEXT_ENTRY = {
  service: 'naru.secret.ciphertext',
  accessible: ACCESSIBLE.WHEN_PASSCODE_SET_THIS_DEVICE_ONLY,
  storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
};

const BIOMETRY_KINDS: Record<BIOMETRY_TYPE, BiometryKind> = {
  [BIOMETRY_TYPE.FACE_ID]: 'face',
  [BIOMETRY_TYPE.OPTIC_ID]: 'face',
  [BIOMETRY_TYPE.FACE]: 'face',
  [BIOMETRY_TYPE.IRIS]: 'face',
  [BIOMETRY_TYPE.TOUCH_ID]: 'fingerprint',
  [BIOMETRY_TYPE.FINGERPRINT]: 'fingerprint',
};

function toReadFailure(error: unknown): KeychainReadFailure {
  switch ((error as { code?: string }).code) {
    case ERROR_CODE.AUTH_CANCELED:
      return 'cancelled';
    case ERROR_CODE.BIOMETRIC_LOCKOUT:
    case ERROR_CODE.BIOMETRIC_LOCKOUT_PERMANENT:
      return 'lockedOut';
    default:
      return 'failed';
  }
}

export const keychain: KeychainService = {
  async getBiometryKind() {
    const type = await getSupportedBiometryType().catch(() => null);
    return type ? BIOMETRY_KINDS[type] : 'none';
  },

  async saveSecret(secret) {
    try {
      const { key, ciphertext } = encryptSecret(secret);
      await setGenericPassword(USERNAME, key, KEY_ENTRY);
      await setGenericPassword(USERNAME, ciphertext, CIPHERTEXT_ENTRY);
      return 'saved';
    } catch {
      return 'failed';
    }
  },

  async readSecret({ title, cancelLabel }) {
    try {
      const keyEntry = await getGenericPassword({
        ...KEY_ENTRY,
        authenticationPrompt: { title, cancel: cancelLabel },
      });
      const ciphertextEntry = await getGenericPassword(CIPHERTEXT_ENTRY);
      if (!keyEntry || !ciphertextEntry) {
        return { status: 'missing' };
      }
      const secret = decryptSecret({
        key: keyEntry.password,
        ciphertext: ciphertextEntry.password,
      });
      return { status: 'unlocked', secret };
    } catch (error) {
      return { status: toReadFailure(error) };
    }
  },

  async removeSecret() {
    try {
      await resetGenericPassword(KEY_ENTRY);
      await resetGenericPassword(CIPHERTEXT_ENTRY);
      return 'removed';
    } catch {
      return 'failed';
    }
  },
};
