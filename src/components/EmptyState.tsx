import { StyleSheet } from 'react-native';
import { useIsCompactScreen } from '../hooks/useIsCompactScreen';
import { AppText } from './AppText';
import { Button } from './Button';
import type { IconName } from './Icon';
import { IconDisc } from './IconDisc';
import { Column } from './Layout';
import type { LabelledAction } from './Notice';
import type { Tone } from './tones';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  action?: LabelledAction;
  /** Colours the icon, for a result or an error. */
  tone?: Tone;
}

/** An icon, a sentence and the next action, centred in the free space. */
export function EmptyState({
  icon,
  title,
  message,
  action,
  tone,
}: EmptyStateProps) {
  const isCompact = useIsCompactScreen();
  return (
    <Column
      align="center"
      justify="center"
      gap={isCompact ? 12 : 16}
      style={styles.container}
    >
      <IconDisc
        name={icon}
        size={isCompact ? 64 : 88}
        tone={tone}
        background={tone ? undefined : 'warningTint'}
      />
      <Column gap={8} style={styles.text}>
        <AppText role="heading" size={18} weight={600} align="center">
          {title}
        </AppText>
        <AppText
          color="textMuted"
          align="center"
          textBreakStrategy="balanced"
          lineBreakStrategyIOS="standard"
        >
          {message}
        </AppText>
      </Column>
      {action && (
        <Column style={styles.action}>
          <Button {...action} />
        </Column>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, paddingVertical: 24 },
  text: { maxWidth: 256 },
  action: { minWidth: 190, marginTop: 4 },
});
