import type { FastifyError, FastifyReply, FastifyRequest } from "fastify";

/** An expected failure, whose message is safe to send. */
export class HttpError extends Error {
  constructor(
    readonly statusCode: number,
    message: string,
  ) {
    super(message);
  }
}

export function sendError(
  error: FastifyError,
  _: FastifyRequest,
  reply: FastifyReply,
) {
  const [issue] = error.validation ?? [];
  if (issue)
    return reply.code(400).send({
      detail: `${issue.instancePath.split("/")[1]}: ${issue.message}`,
    });
  const status = error.statusCode ?? 500;
  const isExpected = status < 500 || error instanceof HttpError;
  // A message may quote the query, so only the stack's frames are logged.
  if (!isExpected) console.error(error.name, error.stack?.match(/^ +at .*/gm));
  return reply
    .code(status)
    .send({ detail: isExpected ? error.message : "Something went wrong." });
}
