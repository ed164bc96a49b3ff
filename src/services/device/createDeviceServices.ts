import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import { CredentialStorage } from '../credentialStorage';
import { appState } from './appState';
import { camera } from './camera/camera';
import { clipboard } from './clipboard';
import { createConnectivity } from './createConnectivity';
import { createLocalNotifications } from './createLocalNotifications';
import { AndroidDatePickerDialog } from './datePicker/AndroidDatePickerDialog';
import { IosDatePickerDialog } from './datePicker/IosDatePickerDialog';
import { deviceInfo } from './deviceInfo';
import { fileUploader } from './fileUploader';
import { gallery } from './gallery';
import { haptics } from './haptics';
import { keychain } from './keychain';
import { links } from './links';
import { photoConverter } from './photoConverter';
import { share } from './share';
import type { DeviceServices } from './types';

export function createDeviceServices(): DeviceServices {
  const storage = createAsyncStorage('naru');

  return {
    storage,
    credentialStorage: new CredentialStorage(storage, keychain),
    clipboard,
    haptics,
    connectivity: createConnectivity(),
    deviceInfo,
    appState,
    camera,
    gallery,
    photoConverter,
    fileUploader,
    keychain,
    localNotifications: createLocalNotifications(storage),
    share,
    links,
    DatePickerDialog:
      Platform.OS === 'android' ? AndroidDatePickerDialog : IosDatePickerDialog,
    // The library types its ref as possibly undefined, which it never is.
    SheetTextInput: BottomSheetTextInput as DeviceServices['SheetTextInput'],
  };
}
