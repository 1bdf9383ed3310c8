import type { ReactNode } from 'react';
import type { IconType } from 'react-icons';
import type { Tone } from '../constants/colors';
import { IconTile } from './IconTile';

interface EmptyStateProps {
  icon: IconType;
  tone?: Tone;
  title: string;
  message: string;
  /** The next action. */
  children?: ReactNode;
}

export function EmptyState({ icon, tone = 'grey', title, message, children }: EmptyStateProps) {
  return (
    <div className="empty-state">
      <IconTile icon={icon} tone={tone} />
      <div>
        <p className="empty-state-title">{title}</p>
        <p className="muted">{message}</p>
      </div>
      {children}
    </div>
  );
}
