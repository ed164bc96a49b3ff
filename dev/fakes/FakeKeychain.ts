import type {
  BiometryKind,
  KeychainReadFailure,
  KeychainReadResult,
  KeychainService,
} from '../../src/services/device/keychainTypes';

export class FakeKeychain implements KeychainService {
  biometryKind: BiometryKind = 'face';
  promptResult: 'unlocked' | KeychainReadFailure = 'unlocked';
  saveResult: 'saved' | 'failed' = 'saved';
  promptCount = 0;
  secret: string | undefined;

  getBiometryKind = async () => this.biometryKind;

  saveSecret = async (secret: string) => {
    if (this.saveResult === 'saved') {
      this.secret = secret;
    }
    return this.saveResult;
  };

  readSecret = async (): Promise<KeychainReadResult> => {
    if (this.secret === undefined) {
      return { status: 'missing' };
    }
    this.promptCount += 1;
    return this.promptResult === 'unlocked'
      ? { status: 'unlocked', secret: this.secret }
      : { status: this.promptResult };
  };

  removeSecret = async () => {
    this.secret = undefined;
    return 'removed' as const;
  };
}
