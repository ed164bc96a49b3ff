import { createStore } from 'zustand/vanilla';
import type {
  AppActivity,
  AppStateService,
} from '../../src/services/device/types';

export class FakeAppState implements AppStateService {
  private readonly store = createStore<AppActivity>(() => 'active');

  getAppState = () => this.store.getState();

  setAppState = (state: AppActivity) => this.store.setState(state);

  watchAppState = (listener: (state: AppActivity) => void) =>
    this.store.subscribe(state => listener(state));
}
