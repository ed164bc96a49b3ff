import { useTranslation } from 'react-i18next';
import { useServices } from '../hooks/useServices';
import { showToast } from './ToastHost';

/** Returns a function that copies `text`, and confirms it by its `label`. */
export function useCopyText() {
  const { t } = useTranslation();
  const { clipboard, haptics } = useServices();

  return function copyText(text: string, label = text) {
    clipboard.setText(text);
    haptics.playFeedback('success');
    showToast({ title: t('common.copied', { label }) });
  };
}
