import { fastify, type FastifyInstance } from 'fastify';
import { accountRoutes } from './account';
import { localSignIn, refuseUnlessLoopback } from './auth/local';
import { authenticate, authRoutes } from './auth/routes';
import { openDatabase } from './db/open';
import { sendError } from './errors';
import { familyRoutes } from './family/routes';
import { placeRoutes } from './places';
import type { Services } from './services';
import type { Settings } from './settings';
import { syncRoutes } from './sync/routes';
import { Wakeups } from './sync/wakeups';
import { webRoutes } from './web';

const signedInRoutes = [accountRoutes, familyRoutes, placeRoutes, syncRoutes];

export async function buildServer(settings: Settings): Promise<FastifyInstance> {
  const db = await openDatabase(settings);
  const services: Services = { settings, db, signIn: localSignIn(db), wakeups: new Wakeups() };

  const app = fastify({ logger: { level: 'warn' }, frameworkErrors: sendError, forceCloseConnections: true });
  app.setErrorHandler(sendError);
  app.addHook('preClose', async () => services.wakeups.wakeAll());
  app.addHook('onClose', () => db.destroy());
  app.addHook('onRequest', refuseUnlessLoopback);

  app.get('/health', async () => ({ status: 'ok' }));
  authRoutes(app, services);
  await app.register(async (signedIn) => {
    signedIn.decorateRequest('userId', '');
    signedIn.addHook('onRequest', (request) => authenticate(request, services));
    for (const addRoutes of signedInRoutes) addRoutes(signedIn, services);
  });
  await webRoutes(app, settings.webDir);
  return app;
}
