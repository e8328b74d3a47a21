import {
  matrixAnswerSchema,
  matrixQuerySchema,
  routeAnswerSchema,
  routeQuerySchema,
} from "@saved-places/common/wire/route";
import type { FastifyReply } from "fastify";
import type { FastifyPluginAsyncZod } from "fastify-type-provider-zod";
import type { AskEngine } from "./engine";
import { findMatrix, findRoute } from "./service";

export const routeRouter: FastifyPluginAsyncZod<{
  engine: AskEngine;
}> = async (app, { engine }) => {
  /** The engine, for as long as the caller waits. */
  function engineFor({ raw }: FastifyReply): AskEngine {
    const caller = new AbortController();
    raw.once("close", () => raw.writableEnded || caller.abort());
    return (action, request) => engine(action, request, caller.signal);
  }

  app.get(
    "/route",
    {
      schema: {
        querystring: routeQuerySchema,
        response: { 200: routeAnswerSchema },
      },
    },
    ({ query }, reply) => findRoute(engineFor(reply), query.mode, query.points),
  );
  app.get(
    "/matrix",
    {
      schema: {
        querystring: matrixQuerySchema,
        response: { 200: matrixAnswerSchema },
      },
    },
    ({ query }, reply) =>
      findMatrix(engineFor(reply), query.mode, query.points),
  );
};
