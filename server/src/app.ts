import rateLimit from "@fastify/rate-limit";
import swagger from "@fastify/swagger";
import Fastify, { type FastifyInstance } from "fastify";
import {
  jsonSchemaTransform,
  serializerCompiler,
  validatorCompiler,
} from "fastify-type-provider-zod";
import { authRouter } from "./auth/router";
import type { Config } from "./core/config";
import { sendError } from "./core/errors";
import { geocodeRouter } from "./geocode/router";
import { linksRouter } from "./links/router";
import { openEngines } from "./regions/engines";
import { routeRouter } from "./route/router";
import { tilesRouter } from "./tiles/router";
import { webRouter } from "./web/router";

/** The longest shared text, percent-encoded in `/add?text=`. */
const MAX_REQUEST_BYTES = 200_000;

export async function createApp(
  config: Config,
  log: (line: string) => void = console.log,
): Promise<FastifyInstance> {
  const engines = await openEngines(config, log);
  // Fastify's own log would put a query beside the caller's address.
  const app = Fastify({
    logger: false,
    trustProxy: config.TRUST_PROXY,
    bodyLimit: MAX_REQUEST_BYTES,
    http: { maxHeaderSize: MAX_REQUEST_BYTES },
  });
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(sendError);
  app.addHook("onClose", () => engines.close());
  app.addHook("onResponse", async ({ method, routeOptions }, reply) =>
    log(
      `${method} ${routeOptions.url ?? "-"} ${reply.statusCode} ${reply.elapsedTime.toFixed(1)} ms`,
    ),
  );

  if (config.RATE_LIMIT > 0)
    await app.register(rateLimit, {
      max: config.RATE_LIMIT,
      timeWindow: 60_000,
    });
  await app.register(swagger, {
    openapi: { info: { title: "Saved Places", version: "1" } },
    transform: jsonSchemaTransform,
  });
  app.get("/health", async (_, reply) => {
    const { problems, isIndexing } = engines.health();
    if (problems.length === 0) return { status: "ok", isIndexing };
    return reply
      .code(503)
      .send({ status: "damaged", detail: problems.join(" ") });
  });
  app.get("/openapi.json", async () => app.swagger());
  await app.register(geocodeRouter, { search: engines.search });
  await app.register(routeRouter, { engine: engines.askRoads });
  await app.register(tilesRouter, { streets: engines.streets });
  await app.register(linksRouter);
  await app.register(authRouter, { config });
  if (config.WEB_DIR) await app.register(webRouter, { webDir: config.WEB_DIR });
  return app;
}
