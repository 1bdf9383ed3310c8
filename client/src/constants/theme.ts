import type { TextStyle } from 'react-native';

/** A colour family. Apart from `primary`, a tone always carries a meaning. */
export type Tone = 'primary' | 'warning' | 'danger' | 'info' | 'neutral';

interface ToneColors {
  /** Text, icons and filled controls; reaches 4.5:1 on `tint`, `card` and `page`. */
  main: string;
  tint: string;
  /** Bars, pins and chart lines, which carry no text. */
  accent: string;
}

export interface Theme {
  isDark: boolean;
  colors: {
    page: string;
    card: string;
    border: string;
    text: string;
    secondaryText: string;
    /** Text on a `main` fill. */
    onFill: string;
  };
  tones: Record<Tone, ToneColors>;
}

export const accentColors: Record<Tone, string> = {
  primary: '#22C55E',
  warning: '#F59E0B',
  danger: '#EF4444',
  info: '#3B82F6',
  neutral: '#94A3B8',
};

export const lightTheme: Theme = {
  isDark: false,
  colors: {
    page: '#F8FAFC',
    card: '#FFFFFF',
    border: '#E2E8F0',
    text: '#0F172A',
    secondaryText: '#64748B',
    onFill: '#FFFFFF',
  },
  tones: {
    primary: { main: '#15803D', tint: '#DCFCE7', accent: accentColors.primary },
    warning: { main: '#B45309', tint: '#FEF3C7', accent: accentColors.warning },
    danger: { main: '#B91C1C', tint: '#FEE2E2', accent: accentColors.danger },
    info: { main: '#1D4ED8', tint: '#DBEAFE', accent: accentColors.info },
    neutral: { main: '#475569', tint: '#F1F5F9', accent: accentColors.neutral },
  },
};

export const darkTheme: Theme = {
  isDark: true,
  colors: {
    page: '#0B1220',
    card: '#162032',
    border: '#2B3A52',
    text: '#F1F5F9',
    secondaryText: '#A3B1C6',
    onFill: '#0B1220',
  },
  tones: {
    primary: { main: '#4ADE80', tint: '#123524', accent: accentColors.primary },
    warning: { main: '#FBBF24', tint: '#3B2A0B', accent: accentColors.warning },
    danger: { main: '#FCA5A5', tint: '#451A1A', accent: accentColors.danger },
    info: { main: '#93C5FD', tint: '#172B54', accent: accentColors.info },
    neutral: { main: '#CBD5E1', tint: '#293548', accent: accentColors.neutral },
  },
};

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, card: 18, page: 20 } as const;
export const radii = { badge: 8, control: 14, input: 16, card: 20, sheet: 28, round: 999 } as const;
export const sizes = { touchTarget: 48, mainControl: 56, header: 64, tabBar: 60, map: 200 } as const;
export const opacities = { pressed: 0.65, disabled: 0.45 } as const;

/** Text follows the system's size setting up to this factor. */
export const MAX_FONT_SCALE = 2;

export const typography = {
  figure: { fontSize: 40, lineHeight: 46, fontWeight: '800', letterSpacing: -1 },
  title: { fontSize: 26, lineHeight: 32, fontWeight: '800', letterSpacing: -0.4 },
  section: { fontSize: 18, lineHeight: 24, fontWeight: '800' },
  strong: { fontSize: 16, lineHeight: 22, fontWeight: '700' },
  body: { fontSize: 16, lineHeight: 22 },
  label: { fontSize: 14, lineHeight: 20, fontWeight: '700' },
  detail: { fontSize: 14, lineHeight: 20 },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: '700' },
} as const satisfies Record<string, TextStyle>;
