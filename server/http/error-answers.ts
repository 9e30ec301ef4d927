import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import type { ApiError } from '@/lib/warehouse/protocol';
import { Refused } from '@/lib/warehouse/refusal';
import { figure } from '@/lib/warehouse/wording';
import { refusedRequest, RequestError } from '@/server/errors';

function explain(error: FastifyError | Error, request: FastifyRequest): RequestError {
  if (error instanceof RequestError) return error;
  if (error instanceof Refused) return refusedRequest(error.refusal);

  const { validation, validationContext, statusCode = 500 } = error as FastifyError;
  if (validation?.[0]) {
    const field = validation[0].instancePath.slice(1).replaceAll('/', '.') || undefined;
    return new RequestError(400, 'invalid', `${field ?? validationContext}: ${validation[0].message}`, { field });
  }
  if (statusCode === 413) {
    const most = figure(request.routeOptions.bodyLimit);
    return new RequestError(413, 'too_large', `The request is too large. This route takes at most ${most} bytes.`);
  }
  if (statusCode === 415) {
    return new RequestError(415, 'unsupported_type', 'This route does not take a body of that Content-Type.');
  }
  if (statusCode < 500) return new RequestError(statusCode, 'malformed', error.message);

  request.log.error({ err: error, req: request }, 'A request failed');
  return new RequestError(500, 'server_error', 'The server could not do this. Try again.');
}

/** Every failure leaves as `{error, message}`. */
export function answerError(error: FastifyError | Error, request: FastifyRequest, reply: FastifyReply): void {
  const { status, code, message, details } = explain(error, request);
  const answer: ApiError = { error: code, message, ...details };
  void reply.code(status).type('application/json').send(JSON.stringify(answer));
}
