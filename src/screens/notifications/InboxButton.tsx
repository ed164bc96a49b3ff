import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { radius } from '../../theme/tokens';
import { createThemedStyles } from '../../theme/useTheme';
import { MAX_BADGE_COUNT, useUnreadInbox } from './useUnreadInbox';

/** A header button that opens the inbox and shows its unread count. */
export function InboxButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const unreadCount = useUnreadInbox()?.length ?? 0;
  const badgeText =
    unreadCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : String(unreadCount);

  return (
    <View>
      <IconButton
        icon="bell-outline"
        label={
          unreadCount === 0
            ? t('notifications.title')
            : t('notifications.unreadButton', { badgeText })
        }
        onPress={() => navigation.navigate('Inbox')}
      />
      {unreadCount > 0 && (
        <View aria-hidden style={styles.badge}>
          <AppText
            size={12}
            weight={700}
            color="onFill"
            allowFontScaling={false}
          >
            {badgeText}
          </AppText>
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  badge: {
    position: 'absolute',
    top: 2,
    right: 1,
    minWidth: 20,
    alignItems: 'center',
    paddingHorizontal: 3,
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.background,
    backgroundColor: colors.redFill,
    pointerEvents: 'none',
  },
}));
