import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton';

export function RulesButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon="information-outline"
      label={t('league.rulesTitle')}
      onPress={() => navigation.navigate('LeagueRules')}
    />
  );
}
