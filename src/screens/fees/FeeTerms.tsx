import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { ExplanationRow } from '../../components/ExplanationRow';
import { Column } from '../../components/Layout';

const TERMS = [
  { name: 'maker', icon: 'layers-plus' },
  { name: 'taker', icon: 'lightning-bolt-outline' },
  { name: 'rebate', icon: 'cash-refund' },
] as const;

/** Explains the maker incentive. */
export function FeeTerms() {
  const { t } = useTranslation();
  return (
    <Column gap={16}>
      <AppText role="heading" size={18} weight={700}>
        {t('fees.termsTitle')}
      </AppText>
      {TERMS.map(({ name, icon }) => (
        <ExplanationRow
          key={name}
          icon={icon}
          title={t(`fees.terms.${name}.title`)}
          text={t(`fees.terms.${name}.text`)}
        />
      ))}
    </Column>
  );
}
