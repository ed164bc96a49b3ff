import { ChevronLeft } from 'lucide-react';
import type { ReactNode } from 'react';
import { Link } from 'react-router';
import { Inline, Stack } from './Layout';
import styles from './Page.module.css';

interface PageProps {
  title: string;
  description?: ReactNode;
  /** Chips beside the title. */
  status?: ReactNode;
  actions?: ReactNode;
  parent?: { label: string; path: string };
  children: ReactNode;
}

export function Page({
  title,
  description,
  status,
  actions,
  parent,
  children,
}: PageProps) {
  return (
    <>
      <title>{`${parent?.label ?? title} · Naru back office`}</title>
      {parent && (
        <Link to={parent.path} className={styles.parentLink}>
          <ChevronLeft size={16} />
          {parent.label}
        </Link>
      )}
      <header className={styles.header}>
        <div className={styles.heading}>
          <div className={styles.titleRow}>
            <h1>{title}</h1>
            {status}
          </div>
          {description && <p>{description}</p>}
        </div>
        {actions && <Inline>{actions}</Inline>}
      </header>
      <Stack>{children}</Stack>
    </>
  );
}
