import type { ReactNode } from 'react';
import { Link } from 'react-router-dom';

interface SummaryProps {
  leading?: ReactNode;
  title: string;
  to?: string;
  subtitle?: ReactNode;
}

/** Names an entity in a table cell, list row or popup. */
export function Summary({ leading, title, to, subtitle }: SummaryProps) {
  return (
    <div className="summary">
      {leading}
      <div>
        <p className="summary-title">{to ? <Link to={to}>{title}</Link> : title}</p>
        {subtitle && <p className="summary-subtitle">{subtitle}</p>}
      </div>
    </div>
  );
}
