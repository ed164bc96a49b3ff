import { createStore } from 'zustand/vanilla';
import type { AppServices } from '../../services/types';

export function createBiometricLockStore({
  credentialStorage,
}: Pick<AppServices, 'credentialStorage'>) {
  const store = createStore(() => ({ isEnabled: false, isLocked: false }));

  /** Does not lock for an expired session: there is nothing left to unlock. */
  async function restoreSetting(isSessionExpired: boolean) {
    const isEnabled = await credentialStorage.usesKeychain();
    if (isSessionExpired) {
      credentialStorage.discard();
    }
    store.setState({ isEnabled, isLocked: isEnabled && !isSessionExpired });
  }

  /** Returns false if the keychain refused the credentials. */
  async function changeSetting(isEnabled: boolean): Promise<boolean> {
    await (isEnabled
      ? credentialStorage.moveToKeychain()
      : credentialStorage.moveToStorage());
    store.setState({ isEnabled: await credentialStorage.usesKeychain() });
    return store.getState().isEnabled === isEnabled;
  }

  return {
    ...store,
    restoreSetting,
    changeSetting,
    lockIfEnabled: () =>
      store.setState(({ isEnabled }) => ({ isLocked: isEnabled })),
    releaseLock() {
      credentialStorage.discard();
      store.setState({ isLocked: false });
    },
  };
}
