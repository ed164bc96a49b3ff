import { getDevPorts } from '../environment/ports';

const { auth, firestore, functions, control, metro } = getDevPorts();

/** The ports that a debug build connects to. `control` receives photos. */
export const FORWARDED_PORTS = [auth, firestore, functions, control, metro];
