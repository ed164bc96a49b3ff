import type { ReactNode } from 'react';
import styles from './Layout.module.css';

interface LayoutProps {
  children: ReactNode;
}

/** A vertical sequence. */
export function Stack({ children }: LayoutProps) {
  return <div className={styles.stack}>{children}</div>;
}

/** A horizontal sequence of buttons or chips. */
export function Inline({ children }: LayoutProps) {
  return <div className={styles.inline}>{children}</div>;
}

/** Equal columns that wrap in a narrow container. */
export function Columns({ children }: LayoutProps) {
  return <div className={styles.columns}>{children}</div>;
}

/** Main content beside a narrower column. */
export function SplitLayout({
  aside,
  children,
}: LayoutProps & { aside: ReactNode }) {
  return (
    <div className={styles.split}>
      <Stack>{children}</Stack>
      <Stack>{aside}</Stack>
    </div>
  );
}
