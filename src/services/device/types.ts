import type { ComponentType, Ref } from 'react';
import type { TextInput, TextInputProps } from 'react-native';
import type { Language } from '../../../domain/reference/types';
import type { CredentialStorage } from '../credentialStorage';
import type { DatePickerDialogProps } from './datePickerTypes';
import type { KeychainService } from './keychainTypes';
import type { LocalNotificationService } from './notificationTypes';
import type {
  CameraService,
  FileUploadService,
  GalleryService,
  PhotoConverter,
} from './photoTypes';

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

/** `inactive`: visible without focus, as under a system prompt. */
export type AppActivity = 'active' | 'inactive' | 'background';

export interface AppStateService {
  getAppState(): AppActivity;
  /** Reports each change. Returns an unsubscribe. */
  watchAppState(listener: (state: AppActivity) => void): () => void;
}

export interface TextFile {
  /** With its extension, such as `statement.csv`. */
  fileName: string;
  mimeType: string;
  /** Written as UTF-8. */
  content: string;
}

export type ShareResult = 'shared' | 'cancelled' | 'failed';

export interface ShareService {
  shareText(text: string): Promise<ShareResult>;
  shareFile(file: TextFile): Promise<ShareResult>;
}

export interface LinkService {
  /** `unsupported`: no installed app handles the URL's scheme. */
  openUrl(url: string): Promise<'opened' | 'unsupported'>;
  openAppSettings(): Promise<void>;
}

/** Everything that needs native code. */
export interface DeviceServices {
  storage: KeyValueStorage;
  credentialStorage: CredentialStorage;
  clipboard: ClipboardService;
  haptics: HapticsService;
  connectivity: ConnectivityService;
  deviceInfo: DeviceInfoService;
  appState: AppStateService;
  camera: CameraService;
  gallery: GalleryService;
  photoConverter: PhotoConverter;
  fileUploader: FileUploadService;
  keychain: KeychainService;
  localNotifications: LocalNotificationService;
  share: ShareService;
  links: LinkService;
  DatePickerDialog: ComponentType<DatePickerDialogProps>;
  /** A text input that moves its bottom sheet above the keyboard. */
  SheetTextInput: ComponentType<TextInputProps & { ref?: Ref<TextInput> }>;
}
