import { useTranslation } from 'react-i18next';
import { RETENTION_YEARS } from '../../../../domain/account/retention';
import { Card } from '../../../components/Card';
import { ExplanationRow } from '../../../components/ExplanationRow';
import { PageHeading } from '../../../components/PageHeading';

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
          text={t('account.deletion.erasedMessage')}
        />
        <ExplanationRow
          icon="card-account-details-outline"
          title={t('account.deletion.keptTitle', {
            years: RETENTION_YEARS.identity,
          })}
          text={t('account.deletion.identityMessage')}
        />
        <ExplanationRow
          icon="archive-outline"
          title={t('account.deletion.keptTitle', {
            years: RETENTION_YEARS.trade,
          })}
          text={t('account.deletion.tradeMessage')}
        />
      </Card>
    </>
  );
}
