import { LogBox } from 'react-native';
import { registerPhoneApp } from '../../src/registerPhoneApp';
import { createEmulatorServices } from '../environment/createEmulatorServices';
import { getDevPorts } from '../environment/ports';

// Reanimated warns about the dependency arrays inside @gorhom/bottom-sheet.
LogBox.ignoreLogs(['Dependencies should only be used on the web']);

registerPhoneApp(persistence =>
  createEmulatorServices(getDevPorts(), persistence),
);
