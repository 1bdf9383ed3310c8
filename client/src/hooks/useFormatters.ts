import { createContext, use } from 'react';
import type { Formatters } from '../locales/formatters';

/** Intl formats are slow to construct on Hermes, so all screens and rows share one set. */
export const FormattersContext = createContext<Formatters | null>(null);

/** Formats in the device's language and the signed-in user's units. */
export function useFormatters(): Formatters {
  const formatters = use(FormattersContext);
  if (formatters === null) throw new Error('useFormatters requires a FormattersContext provider');
  return formatters;
}
