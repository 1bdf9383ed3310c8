import type { ReactNode } from 'react';
import { MdArrowBack } from 'react-icons/md';
import { Link } from 'react-router-dom';
import type { Display } from '../constants/displays';
import { Badge } from './Badge';

interface DetailHeadingProps {
  title: string;
  badges?: Display[];
  description: ReactNode;
  /** The page's actions. */
  children?: ReactNode;
}

/** Heads a page that lies one path segment below its parent. */
export function DetailHeading({ title, badges = [], description, children }: DetailHeadingProps) {
  return (
    <div className="page-toolbar">
      <div className="detail-heading">
        <Link to=".." relative="path" className="icon-button" aria-label="Back" title="Back">
          <MdArrowBack aria-hidden />
        </Link>
        <div>
          <div className="detail-title">
            <h2>{title}</h2>
            {badges.map((badge) => (
              <Badge key={badge.label} {...badge} />
            ))}
          </div>
          <p className="muted">{description}</p>
        </div>
      </div>
      <div className="actions">{children}</div>
    </div>
  );
}
