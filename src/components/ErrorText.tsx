import { useAnnouncement } from '../hooks/useAnnouncement';
import { AppText, type AppTextProps } from './AppText';

/** The error of one input, which a screen reader speaks when it appears. */
export function ErrorText(props: AppTextProps & { children: string }) {
  useAnnouncement(props.children);
  return <AppText role="alert" size={13} color="error" {...props} />;
}
