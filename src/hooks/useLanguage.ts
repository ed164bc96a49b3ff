import { useTranslation } from 'react-i18next';
import type { Language } from '../../domain/reference/types';

export function useLanguage(): Language {
  return useTranslation().i18n.language === 'ko' ? 'ko' : 'en';
}

/** Returns the name of an asset, a bank or a fee plan. */
export function getLocalName(
  item: { name: string; koreanName: string },
  language: Language,
): string {
  return language === 'ko' ? item.koreanName : item.name;
}
