import {
  matrixAnswerSchema,
  matrixQuerySchema,
  routeAnswerSchema,
  routeQuerySchema,
} from "@saved-places/common/wire/route";
import type { FastifyPluginAsyncZod } from "fastify-type-provider-zod";
import type { RoutingEngine } from "./engine";
import { findMatrix, findRoute } from "./service";

export const routeRouter: FastifyPluginAsyncZod<{
  engine: RoutingEngine;
}> = async (app, { engine }) => {
  app.get(
    "/route",
    {
      schema: {
        querystring: routeQuerySchema,
        response: { 200: routeAnswerSchema },
      },
    },
    ({ query }) => findRoute(engine, query.mode, query.points),
  );
  app.get(
    "/matrix",
    {
      schema: {
        querystring: matrixQuerySchema,
        response: { 200: matrixAnswerSchema },
      },
    },
    ({ query }) => findMatrix(engine, query.mode, query.points),
  );
};
