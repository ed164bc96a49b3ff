import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { LeagueEntry } from '../../../domain/league/types';
import { Notice } from '../../components/Notice';

/** Explains a missing rank or a topped-up mark. Renders nothing otherwise. */
export function EntryNotice({ entry }: { entry: LeagueEntry }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  if (entry.reviewState === 'disqualified') {
    return (
      <Notice
        tone="error"
        message={t('league.notices.disqualified')}
        action={{
          label: t('support.title'),
          onPress: () => navigation.navigate('Support'),
        }}
      />
    );
  }
  if (entry.reviewState === 'pending') {
    return <Notice message={t('league.notices.toppedUp')} />;
  }
  if (entry.rank === undefined) {
    return (
      <Notice
        tone="info"
        icon="clock-outline"
        message={t('league.notices.pending')}
      />
    );
  }
  return null;
}
