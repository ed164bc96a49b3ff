import { useTranslation } from 'react-i18next';
import type { Loadable } from '../hooks/loadable';
import { translateError } from '../i18n/translateError';
import { Notice } from './Notice';

/** Offers a retry when part of a screen failed to load and the rest is shown. */
export function LoadErrorNotice({
  loadables,
}: {
  loadables: readonly Loadable<unknown>[];
}) {
  const { t } = useTranslation();
  const failures = loadables.filter(loadable => loadable.error);
  if (failures.length === 0) {
    return null;
  }
  return (
    <Notice
      message={translateError(t, failures[0]?.error)}
      action={{
        label: t('common.retry'),
        onPress: () => failures.forEach(loadable => loadable.reload()),
      }}
    />
  );
}
