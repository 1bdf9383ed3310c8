import { ACCENT_COLORS, type Tone } from '../constants/colors';
import { SHAPE_PATHS, type Shape } from '../constants/shapes';

interface LegendItem {
  label: string;
  tone: Tone;
  shape?: Shape;
}

export function Legend({ items }: { items: LegendItem[] }) {
  return (
    <ul className="legend" aria-label="Legend">
      {items.map(({ label, tone, shape = 'circle' }) => (
        <li key={label}>
          <svg width={12} height={12} viewBox="-1 -1 2 2" aria-hidden>
            <path d={SHAPE_PATHS[shape]} fill={ACCENT_COLORS[tone]} />
          </svg>
          {label}
        </li>
      ))}
    </ul>
  );
}
