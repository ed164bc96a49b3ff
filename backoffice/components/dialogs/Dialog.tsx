import { X } from 'lucide-react';
import { useId, useLayoutEffect, useRef, type ReactNode } from 'react';
import { createPortal } from 'react-dom';
import { Button } from '../Button';
import styles from './Dialog.module.css';

export interface DialogProps {
  title: string;
  description?: ReactNode;
  isWide?: boolean;
  /** False makes Escape do nothing, so that it cannot discard typed text. */
  closesOnEscape?: boolean;
  onClose(): void;
  children?: ReactNode;
}

/** A modal that is open while it is mounted. */
export function Dialog({
  title,
  description,
  isWide,
  closesOnEscape = true,
  onClose,
  children,
}: DialogProps) {
  const dialogRef = useRef<HTMLDialogElement>(null);
  const titleId = useId();

  useLayoutEffect(() => {
    const dialog = dialogRef.current;
    dialog?.showModal();
    // Closing before removal returns the focus to the control that had it.
    return () => dialog?.close();
  }, []);

  return createPortal(
    <dialog
      ref={dialogRef}
      className={styles.dialog}
      data-wide={isWide}
      aria-labelledby={titleId}
      closedby={closesOnEscape ? 'closerequest' : 'none'}
      onClose={event => {
        // React would pass the event on to a dialog that rendered this one.
        event.stopPropagation();
        onClose();
      }}
    >
      <header>
        <h2 id={titleId}>{title}</h2>
        {description && <p>{description}</p>}
      </header>
      {children}
      <div className={styles.closeButton}>
        <Button
          variant="plain"
          size="small"
          Icon={X}
          aria-label="Close dialog"
          onClick={onClose}
        />
      </div>
    </dialog>,
    document.body,
  );
}

export function DialogActions({ children }: { children: ReactNode }) {
  return <footer className={styles.actions}>{children}</footer>;
}
