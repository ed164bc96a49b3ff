import type { EpochMs } from '../time/duration';

export interface PushPreferences {
  fills: boolean;
  transfers: boolean;
  league: boolean;
}

/** `id` is `${userId}_${token}`. firestore.rules validates every field. */
export interface DeviceToken {
  id: string;
  userId: string;
  token: string;
  platform: string;
  prefs: PushPreferences;
  updatedAt: EpochMs;
}
