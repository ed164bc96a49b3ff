import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StatusBar, StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { CoinMark } from '../../../components/CoinMark';
import { DarkThemeScope } from '../../../components/DarkThemeScope';
import { Row } from '../../../components/Layout';
import { Screen } from '../../../components/Screen';
import { TextButton } from '../../../components/TextButton';
import { useDeviceSetting } from '../../../hooks/useDeviceSetting';
import { PAGE_MARGIN } from '../../../theme/tokens';
import { LanguageToggle } from '../LanguageToggle';
import { WelcomeCarousel } from './WelcomeCarousel';
import { WELCOME_SEEN_SETTING } from './welcomeSetting';

export function WelcomeScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [, setHasSeenWelcome] = useDeviceSetting(WELCOME_SEEN_SETTING);

  function leaveWelcome(routeNames: ('Tabs' | 'SignIn')[]) {
    setHasSeenWelcome(true);
    navigation.reset({ routes: routeNames.map(name => ({ name })) });
  }

  return (
    <DarkThemeScope>
      <StatusBar barStyle="light-content" />
      <View style={styles.page}>
        <Screen
          header={
            <Row justify="space-between" style={styles.header}>
              <Row gap={8}>
                <CoinMark size={26} />
                <AppText size={18} weight={700}>
                  {t('auth.appName')}
                </AppText>
              </Row>
              <LanguageToggle />
            </Row>
          }
          footer={
            <>
              <Button
                label={t('auth.welcome.start')}
                variant="accent"
                onPress={() => leaveWelcome(['Tabs', 'SignIn'])}
              />
              <TextButton
                label={t('auth.browseMarkets')}
                trailingIcon="chevron-right"
                onPress={() => leaveWelcome(['Tabs'])}
              />
            </>
          }
        >
          <WelcomeCarousel />
        </Screen>
      </View>
    </DarkThemeScope>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, overflow: 'hidden' },
  // Above the glow, which reaches behind it.
  header: { zIndex: 1, minHeight: 52, paddingHorizontal: PAGE_MARGIN },
});
