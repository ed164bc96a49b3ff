import type { ReactNode } from 'react';
import styles from './fields.module.css';

interface FieldFrameProps {
  label: string;
  controlId: string;
  messageId: string;
  message?: string;
  hasError: boolean;
  children: ReactNode;
}

export function FieldFrame({
  label,
  controlId,
  messageId,
  message,
  hasError,
  children,
}: FieldFrameProps) {
  return (
    <div className={styles.field}>
      <label htmlFor={controlId}>{label}</label>
      {children}
      {message && (
        <p id={messageId} role={hasError ? 'alert' : undefined}>
          {message}
        </p>
      )}
    </div>
  );
}
