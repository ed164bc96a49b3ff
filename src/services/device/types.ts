import type { ComponentType, Ref } from 'react';
import type { TextInput, TextInputProps } from 'react-native';
import type { Language } from '../../../domain/reference/types';

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface ClipboardService {
  getText(): Promise<string>;
  setText(text: string): void;
}

export interface HapticsService {
  playFeedback(kind: 'selection' | 'impact' | 'success' | 'error'): void;
}

export interface ConnectivityService {
  /** Reports the current state, then each change. Returns an unsubscribe. */
  watchConnectivity(listener: (isOnline: boolean) => void): () => void;
}

export interface DeviceInfoService {
  getDeviceName(): string;
  getAppVersion(): string;
  getPreferredLanguage(): Language;
}

/** Everything that needs native code. */
export interface DeviceServices {
  storage: KeyValueStorage;
  clipboard: ClipboardService;
  haptics: HapticsService;
  connectivity: ConnectivityService;
  deviceInfo: DeviceInfoService;
  /** A text input that moves its bottom sheet above the keyboard. */
  SheetTextInput: ComponentType<TextInputProps & { ref?: Ref<TextInput> }>;
}
