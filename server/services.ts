import type { SignIn } from './auth/sign-in';
import type { Database } from './db/tables';
import type { Settings } from './settings';
import type { Wakeups } from './sync/wakeups';

/** What the routes share. */
export interface Services {
  settings: Settings;
  db: Database;
  signIn: SignIn;
  wakeups: Wakeups;
}

declare module 'fastify' {
  interface FastifyRequest {
    /** Set on every route that needs a token. */
    userId: string;
  }
}
