import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';
import { describeIssues, ERROR_STATUS, type ErrorBody, type ErrorCode } from '@/domain/protocol';

/** An answer that the caller can act on, as opposed to a fault of the server. */
export class Refusal extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
  ) {
    super(message);
  }
}

const CODE_FOR_STATUS: Record<number, ErrorCode> = {
  404: 'not_found',
  413: 'too_large',
  415: 'unsupported_type',
  429: 'too_many_requests',
};

function bodyOf(error: FastifyError | Error): ErrorBody {
  if (error instanceof Refusal) return { code: error.code, message: error.message };
  if (error instanceof z.ZodError) return { code: 'bad_request', message: describeIssues(error) };
  const status = ('statusCode' in error && error.statusCode) || 500;
  if (status < 500) return { code: CODE_FOR_STATUS[status] ?? 'bad_request', message: error.message };
  return { code: 'server_fault', message: 'The server could not complete the call. Try again.' };
}

export function sendError(error: FastifyError | Error, request: FastifyRequest, reply: FastifyReply): void {
  const body = bodyOf(error);
  if (body.code === 'server_fault') request.log.error(error);
  reply.status(ERROR_STATUS[body.code]).send({ error: body });
}
