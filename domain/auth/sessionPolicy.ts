import { MINUTE_MS } from '../time/duration';

export const SESSION_IDLE_TIMEOUT_MS = 30 * MINUTE_MS;

/** A sign-in beyond this ends the session that has been idle longest. */
export const MAX_SESSIONS_PER_USER = 20;
