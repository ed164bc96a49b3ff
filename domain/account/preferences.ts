import type { Language } from '../reference/types';

/** Choices that follow the user across devices. `id` is the user id. */
export interface Preferences {
  id: string;
  userId: string;
  favouriteMarketIds?: string[];
  /** The language of e-mail from the server. */
  language?: Language;
}
