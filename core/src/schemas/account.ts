import { z } from 'zod';
import { LIMITS } from '../limits';
import { idSchema, nameSchema, timestampSchema } from './common';

export const ROLES = ['collector', 'supervisor'] as const;
const roleSchema = z.enum(ROLES);
export type Role = z.infer<typeof roleSchema>;

export const emailSchema = z.string().trim().toLowerCase().max(254).pipe(z.email());
export const passwordSchema = z.string().min(LIMITS.minPasswordLength).max(72);

export const userSchema = z.object({
  id: idSchema,
  orgId: idSchema,
  email: z.string(),
  name: z.string(),
  role: roleSchema,
  teamIds: z.array(idSchema),
  isDisabled: z.boolean(),
});
export type User = z.infer<typeof userSchema>;

export const userInputSchema = z.object({
  email: emailSchema,
  name: nameSchema,
  role: roleSchema,
  /** An empty list means the default team. */
  teamIds: z.array(idSchema).max(LIMITS.pageSize),
  password: passwordSchema,
});

export const userChangesSchema = userInputSchema.extend({ isDisabled: z.boolean() }).partial();
export type UserChanges = z.infer<typeof userChangesSchema>;

export const loginInputSchema = z.object({
  email: z.string().trim().toLowerCase().min(1).max(254),
  password: z.string().min(1).max(1000),
});
export type LoginInput = z.infer<typeof loginInputSchema>;

export const loginResultSchema = z.object({ token: z.string(), user: userSchema });
export type LoginResult = z.infer<typeof loginResultSchema>;

export const passwordChangeSchema = z.object({
  currentPassword: loginInputSchema.shape.password,
  newPassword: passwordSchema,
});
export type PasswordChange = z.infer<typeof passwordChangeSchema>;

export const ssoConfigQuerySchema = z.object({ email: emailSchema });
export const ssoConfigSchema = z.object({ issuer: z.url(), clientId: z.string().min(1) });
export type SsoConfig = z.infer<typeof ssoConfigSchema>;

export const ssoInputSchema = z.object({
  idToken: z.string().min(1).max(20_000),
  nonce: z.string().min(1).max(200),
});
export type SsoInput = z.infer<typeof ssoInputSchema>;

export const apiKeySchema = z.object({ id: idSchema, name: z.string(), createdAt: timestampSchema });
export type ApiKey = z.infer<typeof apiKeySchema>;

export const apiKeyInputSchema = z.object({ name: nameSchema });
export const createdApiKeySchema = apiKeySchema.extend({ key: z.string() });
export type CreatedApiKey = z.infer<typeof createdApiKeySchema>;
