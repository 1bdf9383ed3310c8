import { z } from 'zod';

export const UNIT_SYSTEMS = ['metric', 'us'] as const;
export type UnitSystem = (typeof UNIT_SYSTEMS)[number];

export const preferencesSchema = z.object({
  unitSystem: z.enum(UNIT_SYSTEMS),
  navigationApp: z.enum(['google', 'apple', 'waze', 'other']),
});
export type Preferences = z.infer<typeof preferencesSchema>;

/** `other` is whichever Android app handles `geo:` URLs. */
export type NavigationApp = Preferences['navigationApp'];
