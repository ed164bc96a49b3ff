import { PAGE_MARGIN, size } from '../theme/tokens';
import { createThemedStyles } from '../theme/useTheme';
import { AppText } from './AppText';
import { Row } from './Layout';
import type { SwitchProps } from './PillSwitch';
import { Touchable } from './Touchable';

/** Spans the page from edge to edge. */
export function UnderlineTabs<Value extends string>({
  options,
  value,
  onChange,
}: SwitchProps<Value>) {
  const styles = useStyles();
  return (
    <Row role="tablist" gap={24} style={styles.tabs}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-label={option.label}
            aria-selected={isSelected}
            hitSlop={{ left: 12, right: 12 }}
            onPress={() => onChange(option.value)}
            style={[styles.tab, isSelected && styles.selectedTab]}
          >
            <AppText
              size={16}
              weight={isSelected ? 600 : 500}
              color={isSelected ? 'text' : 'textMuted'}
              numberOfLines={1}
              adjustsFontSizeToFit
            >
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tabs: {
    paddingHorizontal: PAGE_MARGIN,
    borderBottomWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  tab: {
    flexShrink: 1,
    height: size.touchTarget,
    justifyContent: 'center',
    marginBottom: -1,
    borderBottomWidth: 2,
    borderColor: 'transparent',
  },
  selectedTab: { borderColor: colors.text },
}));
