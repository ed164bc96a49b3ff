import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { createTimeFormat } from '../i18n/createTimeFormat';
import { useServices } from './useServices';

export function useTimeFormat() {
  const { t } = useTranslation();
  const { clock } = useServices();
  return useMemo(() => createTimeFormat(t, clock), [t, clock]);
}
