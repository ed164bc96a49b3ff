import { registerPhoneApp } from '../../src/registerPhoneApp';
import { createEmulatorServices } from '../environment/createEmulatorServices';
import { getDevPorts } from '../environment/ports';

registerPhoneApp(persistence =>
  createEmulatorServices(getDevPorts(), persistence),
);
