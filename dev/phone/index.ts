import { LogBox } from 'react-native';
import { registerPhoneApp } from '../../src/registerPhoneApp';
import { createEmulatorServices } from '../environment/createEmulatorServices';
import { getDevPorts, getProxyPorts } from '../environment/ports';
import { getMetroHost } from './getMetroHost';
import { redirectPhotoUploads } from './redirectPhotoUploads';

// Reanimated warns about the dependency arrays inside @gorhom/bottom-sheet.
LogBox.ignoreLogs(['Dependencies should only be used on the web']);

registerPhoneApp(persistence => {
  const host = getMetroHost();
  const backend = createEmulatorServices(
    { ...getProxyPorts(getDevPorts()), host },
    persistence,
  );
  return {
    ...backend,
    callFunction: redirectPhotoUploads(backend.callFunction, host),
  };
});
