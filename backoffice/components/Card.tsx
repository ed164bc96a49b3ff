import type { ReactNode } from 'react';
import styles from './Card.module.css';
import { Inline } from './Layout';

interface CardProps {
  title?: string;
  description?: ReactNode;
  actions?: ReactNode;
  children: ReactNode;
}

/** A table inside a card runs to the card's edges. */
export function Card({ title, description, actions, children }: CardProps) {
  return (
    <section className={styles.card} aria-label={title}>
      {title && (
        <header className={styles.header}>
          <div>
            <h2>{title}</h2>
            {description && <p>{description}</p>}
          </div>
          {actions && <Inline>{actions}</Inline>}
        </header>
      )}
      {children}
    </section>
  );
}

/** The border of a table, or of the state that is shown instead of one. */
export function Frame({ children }: { children: ReactNode }) {
  return <div className={styles.frame}>{children}</div>;
}
