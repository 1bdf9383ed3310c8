import type { Display } from '../constants/displays';

export function Badge({ label, tone, icon: Icon }: Display) {
  return (
    <span className={`badge tone-${tone}`}>
      <Icon aria-hidden />
      {label}
    </span>
  );
}
