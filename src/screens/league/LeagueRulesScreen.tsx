import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { ExplanationRow } from '../../components/ExplanationRow';
import { StackHeader } from '../../components/Header';
import { HeroCard } from '../../components/HeroCard';
import { Column } from '../../components/Layout';
import { ScrollScreen } from '../../components/Screen';
import { createThemedStyles } from '../../theme/useTheme';

const RULES = [
  { name: 'joining', icon: 'account-plus-outline' },
  { name: 'value', icon: 'wallet-outline' },
  { name: 'transfers', icon: 'swap-vertical' },
  { name: 'empty', icon: 'numeric-0-circle-outline' },
  { name: 'ranks', icon: 'clock-outline' },
  { name: 'topUp', icon: 'cash-plus' },
  { name: 'privacy', icon: 'lock-outline' },
] as const;

export function LeagueRulesScreen() {
  const { t } = useTranslation();
  return (
    <ScrollScreen
      gap={24}
      header={<StackHeader title={t('league.rulesTitle')} />}
    >
      <HeroCard>
        <Column gap={8} accessible aria-label={t('league.formula.spoken')}>
          <AppText size={13} weight={600} color="accent" align="center">
            {t('league.formula.title')}
          </AppText>
          <AppText weight={600} align="center">
            {t('league.formula.numerator')}
          </AppText>
          <View style={useStyles().fractionBar} />
          <AppText weight={600} align="center">
            {t('league.formula.denominator')}
          </AppText>
        </Column>
      </HeroCard>
      {RULES.map(({ name, icon }) => (
        <ExplanationRow
          key={name}
          icon={icon}
          title={t(`league.rules.${name}.title`)}
          text={t(`league.rules.${name}.text`)}
        />
      ))}
    </ScrollScreen>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  fractionBar: { height: 1, backgroundColor: colors.textMuted },
}));
