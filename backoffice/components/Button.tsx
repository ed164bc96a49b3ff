import { LoaderCircle, type LucideIcon } from 'lucide-react';
import type { ComponentProps } from 'react';
import styles from './Button.module.css';

export interface ButtonProps extends ComponentProps<'button'> {
  variant?: 'primary' | 'secondary' | 'destructive' | 'plain';
  size?: 'small' | 'medium' | 'large';
  Icon?: LucideIcon;
  isLoading?: boolean;
}

/** A button without children needs an `aria-label`. */
export function Button({
  variant = 'secondary',
  size = 'medium',
  Icon,
  isLoading = false,
  disabled,
  children,
  ...buttonProps
}: ButtonProps) {
  return (
    <button
      type="button"
      className={styles.button}
      data-variant={variant}
      data-size={size}
      data-icon-only={children === undefined}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      {...buttonProps}
    >
      {isLoading && <LoaderCircle size={16} className={styles.spinner} />}
      {!isLoading && Icon && <Icon size={16} />}
      {children}
    </button>
  );
}
