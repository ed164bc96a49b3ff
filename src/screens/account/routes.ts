import type { ScreenMap } from '../../navigation/screenMap';
import { DeletionScreen } from './deletion/DeletionScreen';
import { DeviceListScreen } from './security/DeviceListScreen';
import { MfaReplacementScreen } from './security/MfaReplacementScreen';
import { PasswordChangeScreen } from './security/PasswordChangeScreen';
import { SecuritySettingsScreen } from './security/SecuritySettingsScreen';
import { SignInEventListScreen } from './security/SignInEventListScreen';
import { AppSettingsScreen } from './settings/AppSettingsScreen';

export type AccountRoutes = {
  AppSettings: undefined;
  SecuritySettings: undefined;
  PasswordChange: undefined;
  MfaReplacement: undefined;
  DeviceList: undefined;
  SignInEventList: undefined;
  Deletion: undefined;
};

export const accountScreens: ScreenMap<AccountRoutes> = {
  AppSettings: AppSettingsScreen,
  SecuritySettings: SecuritySettingsScreen,
  PasswordChange: PasswordChangeScreen,
  MfaReplacement: MfaReplacementScreen,
  DeviceList: DeviceListScreen,
  SignInEventList: SignInEventListScreen,
  Deletion: DeletionScreen,
};
