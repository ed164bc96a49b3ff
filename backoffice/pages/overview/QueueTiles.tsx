import { Link } from 'react-router';
import type { QueueName } from '../../../domain/staff/types';
import type { PageDefinition } from '../../layout/pageTypes';
import { PAGES } from '../sections';
import styles from './QueueTiles.module.css';

function QueueTile({
  page,
  waitingCount,
}: {
  page: PageDefinition;
  waitingCount: number;
}) {
  return (
    <Link
      to={page.path}
      className={styles.tile}
      data-tone={waitingCount > 0 ? 'warning' : 'neutral'}
    >
      <span className={styles.icon}>
        <page.Icon size={18} />
      </span>
      <span className={styles.count}>{waitingCount}</span>
      <span className={styles.label}>{page.label}</span>
    </Link>
  );
}

export function QueueTiles({ counts }: { counts: Record<QueueName, number> }) {
  return (
    <div className={styles.grid}>
      {PAGES.map(
        page =>
          page.queue && (
            <QueueTile
              key={page.path}
              page={page}
              waitingCount={counts[page.queue]}
            />
          ),
      )}
    </div>
  );
}
