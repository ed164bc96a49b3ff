import { useTranslation } from 'react-i18next';
import type { StatementPeriod } from '../../../../domain/portfolio/statement/statementPeriods';
import type { StatementFile } from '../../../../domain/portfolio/types';
import { showToast } from '../../../components/ToastHost';
import { useCallMutation } from '../../../hooks/useCallMutation';
import { useLanguage } from '../../../hooks/useLanguage';
import { useServices } from '../../../hooks/useServices';

/** Has the server write a statement, then opens the share sheet with it. */
export function useStatementExport() {
  const { t } = useTranslation();
  const { share } = useServices();
  const language = useLanguage();
  const { mutate, data, error, isPending, reset } =
    useCallMutation('exportStatement');

  async function shareStatement({ fileName, csv }: StatementFile) {
    const result = await share.shareFile({
      fileName,
      mimeType: 'text/csv',
      content: csv,
    });
    if (result === 'failed') {
      showToast({ tone: 'error', title: t('wallet.shareFailed') });
    }
  }

  return {
    statement: data,
    error,
    isPending,
    reset,
    exportStatement: (period: StatementPeriod) =>
      mutate({ ...period, language }, { onSuccess: shareStatement }),
  };
}
