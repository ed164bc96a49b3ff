import type { Tone } from '../theme/tone';
import styles from './StatusChip.module.css';

export interface StatusChipProps {
  tone: Tone;
  label: string;
}

export function StatusChip({ tone, label }: StatusChipProps) {
  return (
    <span className={styles.chip} data-tone={tone}>
      {label}
    </span>
  );
}
