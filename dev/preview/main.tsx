import { browserLocalPersistence } from 'firebase/auth';
import { createRoot } from 'react-dom/client';
import { createApp } from '../../src/createApp';
import { navigationRef } from '../../src/navigation/navigationRef';
import type { KeyValueStorage } from '../../src/services/device/types';
import { browserPorts } from '../environment/browserPorts';
import { createDevServices } from '../environment/createDevServices';
import { getProxyPorts } from '../environment/ports';
import { createFakeDeviceServices } from '../fakes/createFakeDeviceServices';

const storage: KeyValueStorage = {
  getItem: async key => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
  removeItem: async key => localStorage.removeItem(key),
};

const services = createDevServices({
  ports: getProxyPorts(browserPorts),
  device: { ...createFakeDeviceServices(), storage },
  persistence: browserLocalPersistence,
});
services.deviceInfo.deviceName = 'Browser preview';
services.deviceInfo.language = navigator.language.startsWith('ko')
  ? 'ko'
  : 'en';
window.previewControls = { services, navigationRef };

const App = createApp(services);
createRoot(document.getElementById('root') as HTMLElement).render(<App />);
