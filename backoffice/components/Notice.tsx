import { CircleAlert, CircleCheck, Info, TriangleAlert } from 'lucide-react';
import type { ReactNode } from 'react';
import { describeError } from '../errors/describeError';
import type { Tone } from '../theme/tone';
import styles from './Notice.module.css';

const ICON_BY_TONE = {
  neutral: Info,
  info: Info,
  success: CircleCheck,
  warning: TriangleAlert,
  error: CircleAlert,
};

export function Notice({
  tone,
  children,
}: {
  tone: Tone;
  children: ReactNode;
}) {
  const Icon = ICON_BY_TONE[tone];
  return (
    <div
      className={styles.notice}
      data-tone={tone}
      role={tone === 'error' ? 'alert' : 'note'}
    >
      <Icon size={16} />
      <div>{children}</div>
    </div>
  );
}

/** Renders nothing while `error` is null. */
export function ErrorNotice({ error }: { error: Error | null }) {
  return error && <Notice tone="error">{describeError(error)}</Notice>;
}
