import type { Display } from '../constants/displays';

export function IconTile({ tone, icon: Icon }: Pick<Display, 'tone' | 'icon'>) {
  return (
    <span className={`icon-tile tone-${tone}`}>
      <Icon aria-hidden />
    </span>
  );
}
