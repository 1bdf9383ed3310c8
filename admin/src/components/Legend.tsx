import { ACCENT_COLORS, type Tone } from '../constants/colors';

export function Legend({ labels }: { labels: Partial<Record<Tone, string>> }) {
  return (
    <ul className="legend" aria-label="Legend">
      {Object.entries(labels).map(([tone, label]) => (
        <li key={tone}>
          <span className="swatch" style={{ background: ACCENT_COLORS[tone as Tone] }} />
          {label}
        </li>
      ))}
    </ul>
  );
}
