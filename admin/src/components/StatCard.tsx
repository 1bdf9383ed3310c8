import type { ReactNode } from 'react';
import { Link } from 'react-router-dom';
import type { Display } from '../constants/displays';
import { IconTile } from './IconTile';

interface StatCardProps extends Display {
  value: ReactNode;
  caption?: string;
  to?: string;
}

export function StatCard({ label, tone, icon, value, caption, to }: StatCardProps) {
  return (
    <div className="card stat-card" role="group" aria-label={label}>
      <p className="stat-label">{to ? <Link to={to}>{label}</Link> : label}</p>
      <IconTile tone={tone} icon={icon} />
      <strong className="stat-value">{value}</strong>
      {caption && <p className="stat-caption">{caption}</p>}
    </div>
  );
}
