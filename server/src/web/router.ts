import { resolve } from "node:path";
import fastifyStatic from "@fastify/static";
import type { FastifyInstance } from "fastify";

const VERSIONED_NAME = /[.-][0-9a-f]{32}\.|^\/maplibre-\d/;

/** Serves the browser build, with its page at every address that it routes. */
export async function webRouter(
  app: FastifyInstance,
  { webDir }: { webDir: string },
): Promise<void> {
  await app.register(fastifyStatic, {
    root: resolve(webDir),
    preCompressed: true,
    cacheControl: false,
  });
  app.addHook("onSend", async (request, reply) => {
    const [path = ""] = request.url.split("?");
    const isFixed = reply.statusCode === 200 && VERSIONED_NAME.test(path);
    reply.headers({
      "cache-control": isFixed ? "max-age=31536000, immutable" : "no-cache",
      "referrer-policy": "no-referrer",
      "x-content-type-options": "nosniff",
    });
  });
  app.setNotFoundHandler((request, reply) =>
    request.method === "GET" && request.headers.accept?.includes("text/html")
      ? reply.sendFile("index.html")
      : reply.code(404).send({ detail: "Not found." }),
  );
}
