import { getDevPorts, getProxyPorts } from '../environment/ports';

const ports = getDevPorts();

/** The ports that a debug build connects to. `control` receives photos. */
export const FORWARDED_PORTS = [
  ...Object.values(getProxyPorts(ports)),
  ports.control,
  ports.metro,
];
