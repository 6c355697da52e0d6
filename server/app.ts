import { fastify, type FastifyInstance } from 'fastify';
import { MINUTE_MS } from '@/domain/calendar';
import { accountRoutes } from './account';
import { refuseUnlessLoopback } from './auth/local';
import { authenticate, authRoutes } from './auth/routes';
import { sendError } from './errors';
import { familyRoutes } from './family/routes';
import { addSafeHeaders } from './headers';
import { limitCalls, networkOf } from './limits';
import { membershipRoutes } from './membership';
import { photoRoutes } from './photos/routes';
import { placeRoutes } from './places';
import { openServices } from './services';
import type { Settings } from './settings';
import { drainOnClose } from './shutdown';
import { syncRoutes } from './sync/routes';
import { scheduleUpkeep } from './upkeep';
import { webRoutes } from './web';

const BODY_LIMIT = 16 * 1024;
// Time for the largest photo on a slow mobile network.
const REQUEST_TIMEOUT_MS = 5 * MINUTE_MS;

const signedInRoutes = [accountRoutes, familyRoutes, membershipRoutes, photoRoutes, placeRoutes, syncRoutes];

/** Many clients name JSON on every call, so an empty body is read as none. */
function acceptOnlyJson(app: FastifyInstance): void {
  const parseJson = app.getDefaultJsonParser('remove', 'remove');
  app.removeAllContentTypeParsers();
  app.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, body, done) =>
    body === '' ? done(null) : parseJson(request, body, done),
  );
}

export async function buildServer(settings: Settings): Promise<FastifyInstance> {
  const services = await openServices(settings);
  const app = fastify({
    logger: { level: 'warn' },
    frameworkErrors: sendError,
    forceCloseConnections: true,
    return503OnClosing: false,
    bodyLimit: BODY_LIMIT,
    requestTimeout: REQUEST_TIMEOUT_MS,
    trustProxy: settings.trustedProxies,
  });
  app.setErrorHandler(sendError);
  acceptOnlyJson(app);
  drainOnClose(app, services.wakeups);
  scheduleUpkeep(app, services);
  app.addHook('onClose', services.close);
  app.addHook('onRequest', addSafeHeaders);
  if (settings.mode === 'local') app.addHook('onRequest', refuseUnlessLoopback);

  app.get('/health', async () => {
    await services.db.selectFrom('facts').select('name').execute();
    return { status: 'ok', time: new Date().toISOString() };
  });
  await app.register(async (open) => {
    await limitCalls(open, settings.callsPerMinute, networkOf);
    authRoutes(open, services);
  });
  await app.register(async (signedIn) => {
    signedIn.decorateRequest('userId', '');
    signedIn.addHook('onRequest', (request) => authenticate(request, services));
    await limitCalls(signedIn, settings.callsPerMinute, ({ userId }) => userId);
    for (const addRoutes of signedInRoutes) addRoutes(signedIn, services);
  });
  await webRoutes(app, settings.webDir);
  return app;
}
