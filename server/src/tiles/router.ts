import { gunzipSync } from "node:zlib";
import {
  STREET_ZOOMS,
  streetCoverageSchema,
} from "@saved-places/common/wire/tiles";
import type { FastifyPluginAsyncZod } from "fastify-type-provider-zod";
import * as z from "zod";
import type { StreetMap } from "./service";

const wholeNumber = z.coerce.number().int().min(0);
const tileSchema = z
  .object({
    version: z.string(),
    z: wholeNumber.min(STREET_ZOOMS.min).max(STREET_ZOOMS.max),
    x: wholeNumber,
    y: wholeNumber,
  })
  .refine(tile => Math.max(tile.x, tile.y) < 2 ** tile.z, {
    path: ["z"],
    error: "There is no such tile at this zoom.",
  });

export const tilesRouter: FastifyPluginAsyncZod<{
  streets: () => StreetMap;
}> = async (app, { streets }) => {
  app.get(
    "/tiles",
    { schema: { response: { 200: streetCoverageSchema } } },
    async (_, reply) => {
      reply.header("cache-control", "no-cache");
      return streets().coverage;
    },
  );
  app.get(
    "/tiles/:version/:z/:x/:y",
    { schema: { params: tileSchema } },
    async ({ params, headers }, reply) => {
      const { tile, coverage } = streets();
      const gzipped = tile(params);
      // A map that was opened before the regions changed still gets its tiles.
      const isFixed = params.version === coverage.version;
      reply.headers({
        "cache-control": isFixed ? "max-age=604800" : "no-store",
        vary: "accept-encoding",
      });
      if (!gzipped) return reply.code(204).send();
      reply.type("application/vnd.mapbox-vector-tile");
      return headers["accept-encoding"]?.includes("gzip")
        ? reply.header("content-encoding", "gzip").send(gzipped)
        : reply.send(gunzipSync(gzipped));
    },
  );
};
