import { FUNCTIONS_REGION } from '../../domain/core/region';
import {
  DEV_PROJECT_ID,
  LOOPBACK_HOST,
  getDevPorts,
  getLoopbackUrl,
} from './ports';

export function getPortOffset(): number {
  return Number(process.env.NARU_PORT_OFFSET ?? 0);
}

export function getPorts() {
  return getDevPorts(getPortOffset());
}

export function getFunctionsEmulatorUrl(): string {
  const origin = getLoopbackUrl(getPorts().functions);
  return `${origin}/${DEV_PROJECT_ID}/${FUNCTIONS_REGION}`;
}

/** Points this process and its children at the stack on `portOffset`. */
export function setEmulatorVariables(portOffset: number): void {
  const ports = getDevPorts(portOffset);
  Object.assign(process.env, {
    NARU_PORT_OFFSET: String(portOffset),
    GCLOUD_PROJECT: DEV_PROJECT_ID,
    FIRESTORE_EMULATOR_HOST: `${LOOPBACK_HOST}:${ports.firestore}`,
    FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK_HOST}:${ports.auth}`,
    METADATA_SERVER_DETECTION: 'none',
  });
}

/** Stops the Admin SDK from reaching a real project or a metadata server. */
export function assertEmulatorVariables(): void {
  for (const name of [
    'FIRESTORE_EMULATOR_HOST',
    'FIREBASE_AUTH_EMULATOR_HOST',
  ]) {
    if (!process.env[name]) {
      throw new Error(
        `${name} is not set: start this program through its npm script`,
      );
    }
  }
  process.env.METADATA_SERVER_DETECTION = 'none';
}
