import { useState, type ReactNode } from 'react';
import { Button, type ButtonProps } from '../Button';

interface DialogButtonProps extends Omit<ButtonProps, 'children'> {
  label: string;
  children(closeDialog: () => void): ReactNode;
}

/** A button that mounts the dialog which `children` returns. */
export function DialogButton({
  label,
  children,
  ...buttonProps
}: DialogButtonProps) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        {...buttonProps}
        aria-haspopup="dialog"
        onClick={() => setIsOpen(true)}
      >
        {label}
      </Button>
      {isOpen && children(() => setIsOpen(false))}
    </>
  );
}
