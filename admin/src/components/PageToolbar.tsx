import type { ReactNode } from 'react';

export function PageToolbar({ description, children }: { description: string; children?: ReactNode }) {
  return (
    <div className="page-toolbar">
      <p className="page-description">{description}</p>
      <div className="actions">{children}</div>
    </div>
  );
}
