import { StyleSheet } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { radius } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Row } from './Layout';
import { TextButton } from './TextButton';
import { TONES, type Tone } from './tones';

export interface LabelledAction {
  label: string;
  onPress: () => void;
}

interface NoticeProps {
  message: string;
  /** A bold sentence before `message`. */
  title?: string;
  tone?: Tone;
  icon?: IconName;
  action?: LabelledAction;
}

export function Notice({
  message,
  title,
  tone = 'warning',
  icon,
  action,
}: NoticeProps) {
  const { colors } = useTheme();
  const { color, tint, icon: toneIcon } = TONES[tone];
  useAnnouncement(tone === 'error' ? message : undefined);
  return (
    <Row gap={12} style={[styles.notice, { backgroundColor: colors[tint] }]}>
      <Icon name={icon ?? toneIcon} size={20} color={color} />
      <AppText
        role={tone === 'error' ? 'alert' : undefined}

        color={color}
        style={styles.message}
      >
        {title !== undefined && (
          <AppText weight={600} color={color}>{`${title} `}</AppText>
        )}
        {message}
      </AppText>
      {action && <TextButton {...action} color={color} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: 14, borderRadius: radius.control },
  message: { flex: 1, paddingVertical: 12 },
});
