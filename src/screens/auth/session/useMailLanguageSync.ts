import { useEffect } from 'react';
import { useLanguage } from '../../../hooks/useLanguage';
import { useServices } from '../../../hooks/useServices';
import { useUserId } from '../../../hooks/useSession';

/** Saves the app's language as the language of the user's e-mail. */
export function useMailLanguageSync(): void {
  const { database } = useServices();
  const userId = useUserId();
  const language = useLanguage();

  useEffect(() => {
    if (userId !== undefined) {
      // The next launch repeats a write that failed.
      database
        .mergeDocument('preferences', { id: userId, userId, language })
        .catch(() => undefined);
    }
  }, [database, userId, language]);
}
