import path from 'node:path';
import { z } from 'zod';

const MIN_SECRET_LENGTH = 32;
const SECRET_MESSAGE = `Expected ${MIN_SECRET_LENGTH} or more characters; generate them with "openssl rand -hex 32"`;

const environmentSchema = z.object({
  PORT: z.coerce.number().int().min(0).max(65_535).default(3001),
  HOST: z.string().min(1).optional(),
  DATA_DIRECTORY: z.string().min(1).default('./data'),
  JWT_SECRET: z.string(SECRET_MESSAGE).min(MIN_SECRET_LENGTH, SECRET_MESSAGE),
  TRUST_PROXY: z.string().min(1).default('loopback'),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  RETENTION_DAYS: z.coerce.number().int().min(30).optional(),
});

const BCRYPT_COST = 11;

export interface Config {
  port: number;
  /** Undefined listens on every interface. */
  host: string | undefined;
  dataDirectory: string;
  consoleDirectory: string;
  jwtSecret: string;
  bcryptCost: number;
  /** Comma-separated addresses or subnets whose X-Forwarded-For header is trusted. */
  trustProxy: string;
  logLevel: z.infer<typeof environmentSchema>['LOG_LEVEL'];
  /** Undefined keeps all history. */
  retentionDays: number | undefined;
}

/** The error names each invalid variable and omits its value, which may be a secret. */
export function loadConfig(environment: NodeJS.Dict<string>): Config {
  const { data: variables, error } = environmentSchema.safeParse(environment);
  if (error !== undefined) throw new Error(`Invalid configuration:\n${z.prettifyError(error)}`);
  return {
    port: variables.PORT,
    host: variables.HOST,
    dataDirectory: path.resolve(variables.DATA_DIRECTORY),
    consoleDirectory: path.resolve(import.meta.dirname, '../../admin/dist'),
    jwtSecret: variables.JWT_SECRET,
    bcryptCost: BCRYPT_COST,
    trustProxy: variables.TRUST_PROXY,
    logLevel: variables.LOG_LEVEL,
    retentionDays: variables.RETENTION_DAYS,
  };
}
