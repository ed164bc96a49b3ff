import { CloudAlert, RotateCw, type LucideIcon } from 'lucide-react';
import type { ReactNode } from 'react';
import { describeError } from '../errors/describeError';
import type { Tone } from '../theme/tone';
import { Button } from './Button';
import { Frame } from './Card';
import styles from './Placeholders.module.css';

const SKELETON_ROW_COUNT = 4;

export interface EmptyStateProps {
  Icon: LucideIcon;
  title: string;
  message: string;
  tone?: Tone;
  action?: ReactNode;
}

export function EmptyState({
  Icon,
  title,
  message,
  tone = 'neutral',
  action,
}: EmptyStateProps) {
  return (
    <Frame>
      <div
        className={styles.emptyState}
        role={tone === 'error' ? 'alert' : undefined}
      >
        <div className={styles.icon} data-tone={tone}>
          <Icon size={22} />
        </div>
        <h3>{title}</h3>
        <p>{message}</p>
        {action}
      </div>
    </Frame>
  );
}

export function ErrorState({
  error,
  onRetry,
}: {
  error: Error;
  onRetry(): void;
}) {
  return (
    <EmptyState
      Icon={CloudAlert}
      tone="error"
      title="This could not be loaded"
      message={describeError(error)}
      action={
        <Button Icon={RotateCw} onClick={() => onRetry()}>
          Try again
        </Button>
      }
    />
  );
}

export function LoadingState() {
  return (
    <Frame>
      <div className={styles.skeleton} role="progressbar" aria-label="Loading">
        {Array.from({ length: SKELETON_ROW_COUNT }, (_, rowIndex) => (
          <div key={rowIndex}>
            <span />
            <span />
            <span />
          </div>
        ))}
      </div>
    </Frame>
  );
}
