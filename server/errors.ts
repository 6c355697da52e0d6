import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';
import { describeIssues, ERROR_STATUS, type ErrorBody, type ErrorCode } from '@/domain/protocol';

/** An answer that the caller can act on, as opposed to a fault of the server. */
export class Refusal extends Error {
  readonly retryAfterSeconds?: number;

  constructor(
    readonly code: ErrorCode,
    message: string,
    { retryAfterSeconds, cause }: { retryAfterSeconds?: number; cause?: unknown } = {},
  ) {
    super(message, { cause });
    this.retryAfterSeconds = retryAfterSeconds;
  }
}

/** Something for the operator to mend. The command prints its message and ends. */
export class SetupProblem extends Error {}

/** The code that the system, SQLite or PostgreSQL gave an error. */
export function systemCodeOf(error: unknown): string {
  return String((error as { code?: unknown } | undefined)?.code ?? '');
}

export function unauthorized(): Refusal {
  return new Refusal('unauthorized', 'Send a valid access token as "Authorization: Bearer <token>".');
}

const CODE_FOR_STATUS: Record<number, ErrorCode> = {
  404: 'not_found',
  413: 'too_large',
  415: 'unsupported_type',
};

const OUT_OF_SPACE = /^(ENOSPC|EDQUOT|EFBIG|SQLITE_FULL|SQLITE_IOERR_WRITE|53100)$/;
// PostgreSQL's classes 08, 53 and 57 are lost connections, lack of resources and shutdowns.
const DATABASE_AWAY =
  /^(ECONN\w+|EPIPE|ETIMEDOUT|E\w+UNREACH|ENOTFOUND|EAI_AGAIN|SQLITE_BUSY\w*|(08|53|57)\w{3})$/;
// The pg client gives these no code.
const CONNECTION_LOST = /^(Connection terminated|Client has encountered a connection error|timeout exceeded)/;

function refusalFor(error: FastifyError | Error, { routeOptions }: FastifyRequest): Refusal {
  if (error instanceof Refusal) return error;
  if (error instanceof z.ZodError) return new Refusal('bad_request', describeIssues(error));
  const code = systemCodeOf(error);
  if (code === 'FST_ERR_CTP_BODY_TOO_LARGE') {
    return new Refusal('too_large', `The body of this call holds at most ${routeOptions.bodyLimit} bytes.`);
  }
  if (code === 'FST_ERR_CTP_INVALID_MEDIA_TYPE') {
    return new Refusal('unsupported_type', 'Send application/json, or multipart/form-data for a photo.');
  }
  const status = ('statusCode' in error && error.statusCode) || 500;
  if (status < 500) return new Refusal(CODE_FOR_STATUS[status] ?? 'bad_request', error.message);

  if (OUT_OF_SPACE.test(code)) {
    return new Refusal('storage_full', "Not saved: the server's disk is full or cannot be written.");
  }
  if (DATABASE_AWAY.test(code) || CONNECTION_LOST.test(error.message)) {
    return new Refusal('unavailable', 'The server cannot reach its database. Try again.', {
      retryAfterSeconds: 5,
    });
  }
  return new Refusal('server_fault', 'The server could not complete the call. Try again.');
}

/** What may be logged of a fault. Its message is left out, since drivers quote the values that they were given. */
export function loggable(fault: unknown): object {
  const { name, message = '', stack = '' } = fault as Error;
  const frames = stack.replace(message, '').split('\n').slice(1);
  return { fault: name, code: systemCodeOf(fault), stack: frames.map((frame) => frame.trim()) };
}

export function sendError(error: FastifyError | Error, request: FastifyRequest, reply: FastifyReply): void {
  const { code, message, retryAfterSeconds, cause } = refusalFor(error, request);
  const status = ERROR_STATUS[code];
  const fault = error instanceof Refusal ? cause : error;
  if (status >= 500 && fault) {
    request.log.error({ call: `${request.method} ${request.routeOptions.url}`, ...loggable(fault) }, code);
  }
  if (retryAfterSeconds) reply.header('retry-after', retryAfterSeconds);
  const body: ErrorBody = { code, message };
  reply.status(status).type('application/json').send({ error: body });
}
