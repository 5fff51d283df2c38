import { LoaderCircle, type LucideIcon } from 'lucide-react';
import type { ComponentProps, ReactNode } from 'react';

export interface ButtonProps extends ComponentProps<'button'> {
  variant?: 'primary' | 'secondary' | 'danger' | 'text';
  icon?: LucideIcon;
  /** Shows a spinner and ignores clicks. Unlike `disabled`, it keeps the keyboard focus. */
  isBusy?: boolean;
}

export function Button({
  variant = 'secondary',
  icon: Icon,
  isBusy = false,
  onClick,
  children,
  ...buttonProps
}: ButtonProps): ReactNode {
  return (
    <button
      type="button"
      className={`button button-${variant}`}
      aria-disabled={isBusy || undefined}
      onClick={isBusy ? (event) => event.preventDefault() : onClick}
      {...buttonProps}
    >
      {isBusy ? <LoaderCircle className="spinner" /> : Icon && <Icon />}
      {children && <span>{children}</span>}
    </button>
  );
}
