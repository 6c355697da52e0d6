import type { FastifyInstance } from 'fastify';
import type { Services } from './services';

export function placeRoutes(_app: FastifyInstance, _services: Services): void {}
