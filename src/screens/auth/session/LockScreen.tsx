import { useCallback, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { CoinMark } from '../../../components/CoinMark';
import { Column } from '../../../components/Layout';
import { PageHeading } from '../../../components/PageHeading';
import { Screen } from '../../../components/Screen';
import { useAndroidBack } from '../../../hooks/useAndroidBack';
import { useServices } from '../../../hooks/useServices';
import { useStores } from '../../../hooks/useStores';
import type { AppActivity } from '../../../services/device/types';

export function LockScreen() {
  const { t } = useTranslation();
  const { appState } = useServices();
  const { session } = useStores();
  const unlockSession = useCallback(
    () =>
      session.unlockSession({
        title: t('auth.lock.prompt'),
        cancelLabel: t('common.cancel'),
      }),
    [session, t],
  );

  useEffect(() => {
    // Prompts once: closing the prompt makes the app active again.
    let hasPrompted = false;
    function promptIfActive(state: AppActivity) {
      if (state === 'active' && !hasPrompted) {
        hasPrompted = true;
        void unlockSession();
      }
    }
    Keyboard.dismiss();
    promptIfActive(appState.getAppState());
    return appState.watchAppState(promptIfActive);
  }, [appState, unlockSession]);

  useAndroidBack(BackHandler.exitApp);

  return (
    <View aria-modal style={StyleSheet.absoluteFill}>
      <Screen
        footer={
          <>
            <Button
              label={t('auth.lock.unlock')}
              icon="lock-open-outline"
              onPress={unlockSession}
            />
            <Button
              label={t('auth.lock.usePassword')}
              variant="secondary"
              onPress={() => session.signOut('unlock_failed')}
            />
          </>
        }
      >
        <Column fill align="center" justify="center" gap={24}>
          <CoinMark size={88} />
          <PageHeading
            isCentered
            title={t('auth.lock.title')}
            message={t('auth.lock.message')}
          />
        </Column>
      </Screen>
    </View>
  );
}
