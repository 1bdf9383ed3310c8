import type { ReactNode } from 'react';

/** Lists each term with its value, and omits those whose value is null or undefined. */
export function FactList({ facts }: { facts: Record<string, ReactNode> }) {
  return (
    <dl className="fact-list">
      {Object.entries(facts)
        .filter(([, value]) => value !== null && value !== undefined)
        .map(([term, value]) => (
          <div key={term}>
            <dt>{term}</dt>
            <dd>{value}</dd>
          </div>
        ))}
    </dl>
  );
}
