import { useTranslation } from 'react-i18next';
import { translateError } from '../i18n/translateError';
import { Notice } from './Notice';

/** Shows why an action failed, beside its button. Renders nothing otherwise. */
export function ErrorNotice({ error }: { error: unknown }) {
  const { t } = useTranslation();
  return error ? (
    <Notice tone="error" message={translateError(t, error)} />
  ) : null;
}
