export const DEV_PROJECT_ID = 'demo-naru';
export const DEV_API_KEY = 'demo-api-key';
export const LOOPBACK_HOST = '127.0.0.1';

const BASE_PORTS = {
  auth: 9099,
  firestore: 8080,
  firestoreWebSocket: 9150,
  functions: 5001,
  functionsInspector: 9229,
  eventarc: 9299,
  tasks: 9499,
  hub: 4400,
  logging: 4500,
  smtp: 2525,
  control: 5180,
  metro: 8081,
  preview: 5173,
  authProxy: 5181,
  firestoreProxy: 5182,
  functionsProxy: 5183,
};

export type DevPorts = typeof BASE_PORTS;

/** Moves every port by `offset`, so that several stacks can run at once. */
export function getDevPorts(offset = 0): DevPorts {
  return Object.fromEntries(
    Object.entries(BASE_PORTS).map(([name, port]) => [name, port + offset]),
  ) as DevPorts;
}

export function getLoopbackUrl(port: number): string {
  return `http://${LOOPBACK_HOST}:${port}`;
}

/** The ports that a Firebase client connects to. */
export type ClientPorts = Pick<DevPorts, 'auth' | 'firestore' | 'functions'>;

/** `host` defaults to loopback. */
export type EmulatorAddress = ClientPorts & { host?: string };

/** The app goes through a proxy, so that its network can be cut. */
export function getProxyPorts(ports: DevPorts): ClientPorts {
  return {
    auth: ports.authProxy,
    firestore: ports.firestoreProxy,
    functions: ports.functionsProxy,
  };
}
