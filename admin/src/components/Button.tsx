import type { ComponentProps, MouseEvent, ReactNode } from 'react';
import type { IconType } from 'react-icons';
import { Link } from 'react-router-dom';

interface AppearanceProps {
  variant?: 'primary' | 'secondary' | 'danger' | 'text';
  icon?: IconType;
  children: ReactNode;
}

interface ButtonProps extends AppearanceProps, Omit<ComponentProps<'button'>, 'children'> {
  isBusy?: boolean;
}

function ignoreClick(event: MouseEvent) {
  event.preventDefault();
}

/** A busy button ignores clicks but is not `disabled`, which would drop the keyboard focus. */
export function Button({
  variant = 'secondary',
  icon: Icon,
  isBusy,
  onClick,
  children,
  ...props
}: ButtonProps) {
  return (
    <button
      type="button"
      className={`button button-${variant}`}
      aria-disabled={isBusy}
      onClick={isBusy ? ignoreClick : onClick}
      {...props}
    >
      {isBusy ? <span className="spinner" /> : Icon && <Icon aria-hidden />}
      {children}
    </button>
  );
}

export function LinkButton({
  to,
  variant = 'secondary',
  icon: Icon,
  children,
}: AppearanceProps & { to: string }) {
  return (
    <Link to={to} className={`button button-${variant}`}>
      {Icon && <Icon aria-hidden />}
      {children}
    </Link>
  );
}

export function IconButton({
  icon: Icon,
  label,
  ...props
}: ComponentProps<'button'> & { icon: IconType; label: string }) {
  return (
    <button type="button" className="icon-button" aria-label={label} title={label} {...props}>
      <Icon aria-hidden />
    </button>
  );
}
