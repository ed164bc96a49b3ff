import type { ReactNode } from 'react';
import { Card } from './Card';
import styles from './StatTile.module.css';

interface StatTileProps {
  label: string;
  value: ReactNode;
  caption?: ReactNode;
}

export function StatTile({ label, value, caption }: StatTileProps) {
  return (
    <Card>
      <dl className={styles.statistic}>
        <dt>{label}</dt>
        <dd className={styles.value}>{value}</dd>
        {caption && <dd>{caption}</dd>}
      </dl>
    </Card>
  );
}
