import './phonePolyfills';
import { AppRegistry } from 'react-native';
import { name as appName } from '../app.json';
import { createApp } from './createApp';
import {
  createPhoneServices,
  type ConnectBackend,
} from './services/createPhoneServices';

/** The production and dev entries differ only in the backend they hand in. */
export function registerPhoneApp(connectBackend: ConnectBackend): void {
  const App = createApp(createPhoneServices(connectBackend));
  AppRegistry.registerComponent(appName, () => App);
}
