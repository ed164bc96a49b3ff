import type { BiometricPrompt, KeychainService } from './device/keychainTypes';
import type { KeyValueStorage } from './device/types';

const CREDENTIALS_KEY = 'authCredentials';
const KEYCHAIN_FLAG_KEY = 'usesKeychain';

/**
 * The storage that Firebase Auth persists its tokens in. It keeps them in the
 * key-value storage, or only in the keychain while biometric unlock is on.
 * In that case Auth's first read waits for `unlock` or `discard`.
 */
export class CredentialStorage implements KeyValueStorage {
  private readonly storage: KeyValueStorage;
  private readonly keychain: KeychainService;
  private readonly locationLoaded: Promise<void>;
  private readonly entriesLoaded: Promise<void>;
  private resolveEntriesLoaded: (() => void) | undefined;
  private entries: Record<string, string | undefined> = {};
  private isInKeychain = false;

  constructor(storage: KeyValueStorage, keychain: KeychainService) {
    this.storage = storage;
    this.keychain = keychain;
    this.entriesLoaded = new Promise(resolve => {
      this.resolveEntriesLoaded = resolve;
    });
    this.locationLoaded = this.readStorage().catch(() => this.discard());
  }

  async getItem(key: string): Promise<string | null> {
    await this.entriesLoaded;
    return this.entries[key] ?? null;
  }

  async setItem(key: string, value: string | undefined): Promise<void> {
    await this.entriesLoaded;
    this.entries[key] = value;
    const json = JSON.stringify(this.entries);
    // After a failed keychain write, the tokens last only until the app quits.
    await (this.isInKeychain
      ? this.keychain.saveSecret(json)
      : this.storage.setItem(CREDENTIALS_KEY, json));
  }

  removeItem(key: string): Promise<void> {
    return this.setItem(key, undefined);
  }

  async usesKeychain(): Promise<boolean> {
    await this.locationLoaded;
    return this.isInKeychain;
  }

  /** Shows the biometric prompt. */
  async unlock(prompt: BiometricPrompt) {
    const result = await this.keychain.readSecret(prompt);
    if (result.status === 'unlocked') {
      this.loadEntries(result.secret);
    }
    return result.status;
  }

  /** Lets Auth start signed out if it is still waiting for the keychain. */
  discard(): void {
    this.loadEntries('{}');
  }

  async moveToKeychain() {
    await this.entriesLoaded;
    const result = await this.keychain.saveSecret(JSON.stringify(this.entries));
    if (result === 'saved') {
      this.isInKeychain = true;
      await this.storage.removeItem(CREDENTIALS_KEY);
      await this.storage.setItem(KEYCHAIN_FLAG_KEY, 'true');
    }
    return result;
  }

  async moveToStorage(): Promise<void> {
    await this.entriesLoaded;
    this.isInKeychain = false;
    await this.storage.removeItem(KEYCHAIN_FLAG_KEY);
    await this.storage.setItem(CREDENTIALS_KEY, JSON.stringify(this.entries));
    await this.keychain.removeSecret();
  }

  private async readStorage(): Promise<void> {
    this.isInKeychain =
      (await this.storage.getItem(KEYCHAIN_FLAG_KEY)) !== null;
    if (!this.isInKeychain) {
      this.loadEntries((await this.storage.getItem(CREDENTIALS_KEY)) ?? '{}');
    }
  }

  /** Only the first call counts: after it, memory holds the newest entries. */
  private loadEntries(json: string): void {
    if (this.resolveEntriesLoaded) {
      this.entries = JSON.parse(json);
      this.resolveEntriesLoaded();
      this.resolveEntriesLoaded = undefined;
    }
  }
}
