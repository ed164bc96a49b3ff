import { Children, isValidElement, Fragment, type ReactNode } from 'react';
import { StyleSheet, Switch, View } from 'react-native';
import { size } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import { AppText } from './AppText';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { IconDisc } from './IconDisc';
import { Column, Divider } from './Layout';
import { Touchable } from './Touchable';

/** A card of rows with dividers between them. */
export function MenuGroup({
  title,
  children,
}: {
  title?: string;
  children: ReactNode;
}) {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Column gap={8}>
      {title !== undefined && (
        <AppText role="heading" size={13} weight={600} color="textMuted">
          {title}
        </AppText>
      )}
      <Card gap={0} style={styles.group}>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </Card>
    </Column>
  );
}

interface MenuLabelProps {
  icon: IconName;
  title: string;
  subtitle?: string;
  isDestructive?: boolean;
}

function MenuLabel({ icon, title, subtitle, isDestructive }: MenuLabelProps) {
  const color = isDestructive ? 'error' : 'text';
  return (
    <>
      <IconDisc
        name={icon}
        shape="square"
        color={color}
        background={isDestructive ? 'errorTint' : 'surface'}
      />
      <Column fill gap={2}>
        <AppText size={16} weight={600} color={color}>
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText size={13} color="textMuted">
            {subtitle}
          </AppText>
        )}
      </Column>
    </>
  );
}

interface MenuRowProps extends MenuLabelProps {
  /** Without it, the row only shows information. */
  onPress?: () => void;
  /** Replaces the chevron. */
  trailing?: ReactNode;
}

export function MenuRow({ onPress, trailing, ...labelProps }: MenuRowProps) {
  if (!onPress) {
    return (
      <View style={styles.row}>
        <MenuLabel {...labelProps} />
        {trailing}
      </View>
    );
  }
  return (
    <Touchable
      aria-label={labelProps.title}
      accessibilityHint={labelProps.subtitle}
      onPress={() => onPress()}
      style={styles.row}
    >
      <MenuLabel {...labelProps} />
      {trailing ?? <Icon name="chevron-right" size={20} color="textMuted" />}
    </Touchable>
  );
}

interface SwitchRowProps extends MenuLabelProps {
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

export function SwitchRow({
  value,
  onChange,
  disabled,
  ...labelProps
}: SwitchRowProps) {
  const { colors } = useTheme();
  return (
    <MenuRow
      {...labelProps}
      trailing={
        <Switch
          aria-label={labelProps.title}
          value={value}
          onValueChange={onChange}
          disabled={disabled}
          trackColor={{ false: colors.disabled, true: colors.accent }}
          thumbColor={colors.onFill}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  group: { paddingVertical: 0 },
  row: {
    minHeight: size.listRow,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: 12,
  },
});
