import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { TextButton } from '../../components/TextButton';

export function SupportLink() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <TextButton
      label={t('auth.contactSupport')}
      color="textMuted"
      onPress={() => navigation.navigate('Support')}
    />
  );
}
