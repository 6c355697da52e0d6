import { homedir } from 'node:os';
import path from 'node:path';
import { z } from 'zod';
import { describeIssues } from '@/domain/protocol';
import { SetupProblem } from './errors';

export const IN_MEMORY = ':memory:';

/** `local` takes a fixed code, `phone` prints random codes, and `serve` mails them. */
export type Mode = 'local' | 'phone' | 'serve';

export interface Settings {
  mode: Mode;
  host: string;
  port: number;
  dataDir: string;
  databaseUrl?: string;
  smtpUrl?: string;
  mailFrom?: string;
  /** The addresses whose `X-Forwarded-For` is believed. */
  trustedProxies?: string[];
  callsPerMinute?: number;
  /** The folder of the app's web build. */
  webDir?: string;
}

const CALLS_PER_MINUTE = 3000;

const proxy = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]);
const NOT_A_PORT = 'must be a port number from 0 to 65535';
const NOT_A_COUNT = 'must be a whole number above 0';

const environment = z.object({
  PORT: z.coerce.number(NOT_A_PORT).int(NOT_A_PORT).min(0, NOT_A_PORT).max(65535, NOT_A_PORT).default(8080),
  HOST: z.string().optional(),
  DATA_DIR: z.string().optional(),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must look like postgres://user:password@host/database')
    .optional(),
  SMTP_URL: z
    .url({ protocol: /^smtps?$/, hostname: /./, error: 'must look like smtps://user:password@host:465' })
    .optional(),
  MAIL_FROM: z.string().includes('@', { error: 'must be an e-mail address' }).optional(),
  TRUST_PROXY: z
    .string()
    .transform((list) => list.split(',').map((address) => address.trim()))
    .refine(
      (addresses) => addresses.every((address) => proxy.safeParse(address).success),
      'must list addresses or ranges, such as 127.0.0.1,10.0.0.0/8',
    )
    .optional(),
  CALLS_PER_MINUTE: z.coerce.number(NOT_A_COUNT).int(NOT_A_COUNT).min(1, NOT_A_COUNT).optional(),
});

export function readSettings(mode: Mode, variables: Record<string, string | undefined>): Settings {
  const given = Object.entries(variables).map(([name, value]) => [name, value?.trim() || undefined]);
  const { data: env, error } = environment.safeParse(Object.fromEntries(given));
  if (error) throw new SetupProblem(describeIssues(error));
  const hosts = { local: '127.0.0.1', phone: env.HOST ?? '0.0.0.0', serve: env.HOST ?? '127.0.0.1' };
  return {
    mode,
    host: hosts[mode],
    port: env.PORT,
    dataDir: env.DATA_DIR ?? path.join(homedir(), '.baby-growth-log', mode),
    databaseUrl: env.DATABASE_URL,
    smtpUrl: env.SMTP_URL,
    mailFrom: env.MAIL_FROM,
    trustedProxies: env.TRUST_PROXY,
    callsPerMinute: env.CALLS_PER_MINUTE ?? (mode === 'local' ? undefined : CALLS_PER_MINUTE),
  };
}
