import {
  geocodeAnswerSchema,
  geocodeQuerySchema,
} from "@saved-places/common/wire/geocode";
import type { FastifyPluginAsyncZod } from "fastify-type-provider-zod";
import type { Search } from "./service";

export const geocodeRouter: FastifyPluginAsyncZod<{ search: Search }> = async (
  app,
  { search },
) => {
  app.get(
    "/geocode",
    {
      schema: {
        querystring: geocodeQuerySchema,
        response: { 200: geocodeAnswerSchema },
      },
    },
    ({ query, headers }) =>
      search({ ...query, languages: headers["accept-language"] }),
  );
};
