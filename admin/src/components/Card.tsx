import { useId, type ReactNode } from 'react';
import { AsyncBoundary } from './AsyncBoundary';

interface CardProps {
  title?: string;
  description?: ReactNode;
  actions?: ReactNode;
  children: ReactNode;
}

/** Its content loads and fails independently of the rest of the page. */
export function Card({ title, description, actions, children }: CardProps) {
  const titleId = useId();
  return (
    <section className="card" aria-labelledby={title && titleId}>
      {title && (
        <div className="card-header">
          <div>
            <h2 id={titleId}>{title}</h2>
            {description && <p className="muted">{description}</p>}
          </div>
          {actions && <div className="actions">{actions}</div>}
        </div>
      )}
      <AsyncBoundary>{children}</AsyncBoundary>
    </section>
  );
}
