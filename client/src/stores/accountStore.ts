import { organizationSchema, teamSchema, userSchema } from '@fillway/core';
import { z } from 'zod';

export const accountSchema = z.object({
  user: userSchema,
  /** Null until the first response after sign-in. */
  organization: organizationSchema.pick({ name: true, sensorTimeoutHours: true }).nullable(),
  teams: z.array(teamSchema.pick({ id: true, name: true, isDefault: true })),
});
export type AccountState = z.infer<typeof accountSchema>;
