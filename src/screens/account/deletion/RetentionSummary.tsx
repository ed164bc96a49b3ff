import { useTranslation } from 'react-i18next';
import { RETENTION_YEARS } from '../../../../domain/account/retention';
import { Card } from '../../../components/Card';
import { ExplanationRow } from '../../auth/ExplanationRow';
import { PageHeading } from '../../auth/PageHeading';

export function RetentionSummary() {
  const { t } = useTranslation();
  return (
    <>
      <PageHeading
        title={t('account.deletion.heading')}
        message={t('account.deletion.message')}
      />
      <Card gap={24}>
        <ExplanationRow
          icon="eraser"
          title={t('account.deletion.erasedTitle')}
          message={t('account.deletion.erasedMessage')}
        />
        <ExplanationRow
          icon="card-account-details-outline"
          title={t('account.deletion.keptTitle', {
            years: RETENTION_YEARS.identity,
          })}
          message={t('account.deletion.identityMessage')}
        />
        <ExplanationRow
          icon="archive-outline"
          title={t('account.deletion.keptTitle', {
            years: RETENTION_YEARS.trade,
          })}
          message={t('account.deletion.tradeMessage')}
        />
      </Card>
    </>
  );
}
