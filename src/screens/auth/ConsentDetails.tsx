import { useTranslation } from 'react-i18next';
import { RETENTION_YEARS } from '../../../domain/account/retention';
import { ExplanationRow } from '../../components/ExplanationRow';
import { Column } from '../../components/Layout';

const CONSENT_ITEMS = [
  { name: 'personalData', icon: 'card-account-details-outline' },
  { name: 'photos', icon: 'camera-outline' },
  { name: 'retention', icon: 'archive-outline' },
  { name: 'refusal', icon: 'hand-back-right-outline' },
] as const;

export function ConsentDetails() {
  const { t } = useTranslation();
  return (
    <Column gap={16}>
      {CONSENT_ITEMS.map(({ name, icon }) => (
        <ExplanationRow
          key={name}
          icon={icon}
          title={t(`auth.consent.items.${name}.title`)}
          text={t(`auth.consent.items.${name}.message`, RETENTION_YEARS)}
        />
      ))}
    </Column>
  );
}
