import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Layout';
import { Touchable } from '../../components/Touchable';
import { useDeviceSetting } from '../../hooks/useDeviceSetting';
import { useLanguage } from '../../hooks/useLanguage';
import { LANGUAGE_SETTING } from '../../stores/appearanceSettings';
import { radius, size } from '../../theme/tokens';
import { createThemedStyles } from '../../theme/useTheme';

export function LanguageToggle() {
  const { t } = useTranslation();
  const styles = useStyles();
  const language = useLanguage();
  const [, setLanguage] = useDeviceSetting(LANGUAGE_SETTING);
  return (
    <Touchable
      aria-label={t('auth.language.switch')}
      onPress={() => setLanguage(language === 'ko' ? 'en' : 'ko')}
      style={styles.target}
    >
      <Row gap={4} style={styles.chip}>
        <Icon name="web" size={16} />
        <AppText size={13} weight={500}>
          {t('auth.language.name')}
        </AppText>
      </Row>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  target: { minHeight: size.touchTarget, justifyContent: 'center' },
  chip: {
    paddingHorizontal: 12,
    paddingVertical: 7,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
}));
