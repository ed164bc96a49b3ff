import { MINUTE_MS } from '../time/duration';

export const SESSION_IDLE_TIMEOUT_MS = 30 * MINUTE_MS;
