import Fastify, { type FastifyInstance } from "fastify";
import type { Config } from "./core/config";
import { linksRouter } from "./links/router";
import { webRouter } from "./web/router";

export async function createApp(config: Config): Promise<FastifyInstance> {
  // Fastify's own log would put a query beside the caller's address.
  const app = Fastify({ logger: false });
  app.get("/health", async () => ({ status: "ok" }));
  await app.register(linksRouter);
  if (config.WEB_DIR) await app.register(webRouter, { webDir: config.WEB_DIR });
  return app;
}
