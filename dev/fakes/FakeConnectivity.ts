import { createStore } from 'zustand/vanilla';
import type { ConnectivityService } from '../../src/services/device/types';

export class FakeConnectivity implements ConnectivityService {
  private readonly store = createStore<boolean>(() => true);

  isOnline = () => this.store.getState();

  setOnline = (isOnline: boolean) => this.store.setState(isOnline);

  watchConnectivity = (listener: (isOnline: boolean) => void) => {
    listener(this.isOnline());
    return this.store.subscribe(isOnline => listener(isOnline));
  };
}
