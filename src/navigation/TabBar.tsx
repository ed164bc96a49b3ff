import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { AppText } from '../components/AppText';
import { Icon, type IconName } from '../components/Icon';
import { Row } from '../components/Layout';
import { Touchable } from '../components/Touchable';
import { createThemedStyles } from '../theme/useTheme';
import type { TabRoutes } from './routes';

const TAB_ICONS: Record<
  keyof TabRoutes,
  { selected: IconName; unselected: IconName }
> = {
  Markets: { selected: 'chart-box', unselected: 'chart-box-outline' },
  Orders: { selected: 'receipt-text', unselected: 'receipt-text-outline' },
  Wallet: { selected: 'wallet', unselected: 'wallet-outline' },
  League: { selected: 'trophy', unselected: 'trophy-outline' },
  Account: { selected: 'account', unselected: 'account-outline' },
};

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Row role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => {
        const name = route.name as keyof TabRoutes;
        const isSelected = index === state.index;
        const color = isSelected ? 'text' : 'textMuted';
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-label={t(`common.tabs.${name}`)}
            aria-selected={isSelected}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
          >
            <Icon
              name={TAB_ICONS[name][isSelected ? 'selected' : 'unselected']}
              color={color}
            />
            <AppText
              size={12}
              weight={isSelected ? 600 : 400}
              color={color}
              numberOfLines={1}
            >
              {t(`common.tabs.${name}`)}
            </AppText>
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  tab: {
    flex: 1,
    minHeight: 52,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
