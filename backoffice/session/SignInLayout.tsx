import type { FormEventHandler, ReactNode } from 'react';
import { CoinMark } from '../components/CoinMark';
import styles from './SignInLayout.module.css';

interface SignInLayoutProps {
  title: string;
  description?: string;
  onSubmit?: FormEventHandler;
  children: ReactNode;
}

export function SignInLayout({
  title,
  description,
  onSubmit,
  children,
}: SignInLayoutProps) {
  return (
    <main className={styles.page}>
      <CoinMark size={56} />
      <h1>{title}</h1>
      {description && <p>{description}</p>}
      <form className={styles.card} noValidate onSubmit={onSubmit}>
        {children}
      </form>
      <small>For Naru staff only. Every action is recorded.</small>
    </main>
  );
}

export function SessionLoadingPage() {
  return (
    <div className={styles.page} role="progressbar" aria-label="Loading">
      <CoinMark size={56} />
    </div>
  );
}
