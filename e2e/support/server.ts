import { buildServer } from '@/server/app';
import { readSettings } from '@/server/settings';

/** The real server inside the test's process, in local mode on a free loopback port. */
export async function startServer(env = {}) {
  const app = await buildServer(readSettings('local', { DATA_DIR: ':memory:', ...env }));
  const url = await app.listen({ host: '127.0.0.1', port: Number(env.PORT ?? 0) });
  return { url, stop: () => app.close() };
}
