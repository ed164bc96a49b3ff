import type { Language } from '../../domain/reference/types';
import type { DeviceInfoService } from '../../src/services/device/types';

export class FakeDeviceInfo implements DeviceInfoService {
  deviceName = 'Test phone';
  language: Language = 'en';

  getDeviceName = () => this.deviceName;

  getAppVersion = () => '1.0.0';

  getPreferredLanguage = () => this.language;
}
