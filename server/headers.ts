import type { FastifyReply, FastifyRequest } from 'fastify';

const CONTENT_POLICY = [
  "default-src 'self'",
  // SQLite runs as WebAssembly in a worker.
  "script-src 'self' 'wasm-unsafe-eval'",
  // React Native for the web writes its styles at run time.
  "style-src 'self' 'unsafe-inline'",
  // Photos, share cards and printed pages are made in the browser.
  ...['img', 'font', 'connect'].map((kind) => `${kind}-src 'self' blob: data:`),
  "object-src 'none'",
  "base-uri 'none'",
  "form-action 'self'",
  "frame-ancestors 'none'",
].join('; ');

const HEADERS = {
  // The web build's files set their own.
  'cache-control': 'no-store',
  'content-security-policy': CONTENT_POLICY,
  'cross-origin-opener-policy': 'same-origin',
  'cross-origin-resource-policy': 'same-origin',
  'permissions-policy': 'camera=(self), geolocation=(self), microphone=()',
  'referrer-policy': 'no-referrer',
  'x-content-type-options': 'nosniff',
};

export async function addSafeHeaders(request: FastifyRequest, reply: FastifyReply): Promise<void> {
  reply.headers(HEADERS);
  if (request.protocol === 'https') reply.header('strict-transport-security', 'max-age=31536000');
}
