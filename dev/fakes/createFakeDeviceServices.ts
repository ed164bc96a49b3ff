import { TextInput } from 'react-native';
import { CredentialStorage } from '../../src/services/credentialStorage';
import type { DeviceServices } from '../../src/services/device/types';
import { createFakeCamera } from './createFakeCamera';
import { FakeAppState } from './FakeAppState';
import { FakeClipboard } from './FakeClipboard';
import { FakeConnectivity } from './FakeConnectivity';
import { FakeDatePickerDialog } from './FakeDatePickerDialog';
import { FakeDeviceInfo } from './FakeDeviceInfo';
import { FakeFileUploader } from './FakeFileUploader';
import { FakeGallery } from './FakeGallery';
import { FakeHaptics } from './FakeHaptics';
import { FakeKeychain } from './FakeKeychain';
import { FakeLinks } from './FakeLinks';
import { FakeLocalNotifications } from './FakeLocalNotifications';
import { FakePhotoConverter } from './FakePhotoConverter';
import { FakeShare } from './FakeShare';
import { FakeStorage } from './FakeStorage';

export type FakeDeviceServices = ReturnType<typeof createFakeDeviceServices>;

/** A phone for Jest and the browser preview. Each fake exposes its controls. */
export function createFakeDeviceServices() {
  const storage = new FakeStorage();
  const keychain = new FakeKeychain();
  const connectivity = new FakeConnectivity();

  return {
    storage,
    credentialStorage: new CredentialStorage(storage, keychain),
    clipboard: new FakeClipboard(),
    haptics: new FakeHaptics(),
    connectivity,
    deviceInfo: new FakeDeviceInfo(),
    appState: new FakeAppState(),
    camera: createFakeCamera(),
    gallery: new FakeGallery(),
    photoConverter: new FakePhotoConverter(),
    fileUploader: new FakeFileUploader(connectivity.isOnline),
    keychain,
    localNotifications: new FakeLocalNotifications(),
    share: new FakeShare(),
    links: new FakeLinks(),
    DatePickerDialog: FakeDatePickerDialog,
    SheetTextInput: TextInput,
  } satisfies DeviceServices;
}
