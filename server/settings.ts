import { homedir } from 'node:os';
import path from 'node:path';
import { z } from 'zod';

export const IN_MEMORY = ':memory:';

export interface Settings {
  mode: 'local';
  host: string;
  port: number;
  dataDir: string;
  databaseUrl?: string;
  /** The folder of the app's web build. */
  webDir?: string;
}

const environment = z.object({
  PORT: z.coerce.number().int().min(0).max(65535).default(8080),
  DATA_DIR: z.string().min(1).optional(),
  DATABASE_URL: z.string().optional(),
});

export function readSettings(mode: Settings['mode'], env: NodeJS.ProcessEnv): Settings {
  const { PORT, DATA_DIR, DATABASE_URL } = environment.parse(env);
  return {
    mode,
    host: '127.0.0.1',
    port: PORT,
    dataDir: DATA_DIR ?? path.join(homedir(), '.baby-growth-log', mode),
    databaseUrl: DATABASE_URL,
  };
}
