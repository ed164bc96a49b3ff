import type { KeyValueStorage } from '../../src/services/device/types';

export class FakeStorage implements KeyValueStorage {
  readonly items = new Map<string, string>();

  getItem = async (key: string) => this.items.get(key) ?? null;

  setItem = async (key: string, value: string) => {
    this.items.set(key, value);
  };

  removeItem = async (key: string) => {
    this.items.delete(key);
  };
}
