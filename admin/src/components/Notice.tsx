import type { ReactNode } from 'react';
import { MdCheckCircleOutline, MdErrorOutline, MdInfoOutline, MdWarningAmber } from 'react-icons/md';

const ICONS = {
  red: MdErrorOutline,
  amber: MdWarningAmber,
  green: MdCheckCircleOutline,
  blue: MdInfoOutline,
};

export function Notice({ tone, children }: { tone: keyof typeof ICONS; children: ReactNode }) {
  const Icon = ICONS[tone];
  return (
    <div className={`notice tone-${tone}`} role={tone === 'red' ? 'alert' : 'status'}>
      <Icon aria-hidden />
      <p>{children}</p>
    </div>
  );
}
