import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { InboxNotification } from '../../../domain/notifications/types';
import { AppText } from '../../components/AppText';
import { Column, Row } from '../../components/Layout';
import { Touchable } from '../../components/Touchable';
import { useTimeFormat } from '../../hooks/useTimeFormat';
import { radius } from '../../theme/tokens';
import { createThemedStyles } from '../../theme/useTheme';
import { describeEvent } from './describeEvent';
import { EventIcon } from './EventIcon';

interface InboxRowProps {
  notification: InboxNotification;
  onPress: () => void;
}

export function InboxRow({ notification, onPress }: InboxRowProps) {
  const { t } = useTranslation();
  const { formatEventTime } = useTimeFormat();
  const styles = useStyles();
  const { event, isRead, occurredAt } = notification;
  const { title, body } = describeEvent(t, event);
  const time = formatEventTime(occurredAt);
  const label = `${title}, ${body}, ${time}`;

  return (
    <Touchable
      aria-label={isRead ? label : t('notifications.unreadRow', { label })}
      onPress={onPress}
      style={styles.row}
    >
      <EventIcon event={event} />
      <Column fill gap={2}>
        <Row gap={8} justify="space-between">
          <AppText size={16} weight={isRead ? 500 : 700}>
            {title}
          </AppText>
          {!isRead && <View style={styles.unreadDot} />}
        </Row>
        <AppText color={isRead ? 'textMuted' : 'text'} numberOfLines={3}>
          {body}
        </AppText>
        <AppText size={12} color="textMuted">
          {time}
        </AppText>
      </Column>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', gap: 12, paddingVertical: 12 },
  unreadDot: {
    width: 8,
    height: 8,
    borderRadius: radius.pill,
    backgroundColor: colors.error,
  },
}));
