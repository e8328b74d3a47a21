import { type LinkFetch, readLink } from "@saved-places/common/links";
import {
  linkReadingSchema,
  linkRequestSchema,
} from "@saved-places/common/wire/links";
import type { FastifyPluginAsyncZod } from "fastify-type-provider-zod";

const fetchHeaders: LinkFetch = async (url, init) => {
  const response = await fetch(url, init);
  await response.body?.cancel();
  return response;
};

/** Follows short links for browsers, which cannot read a redirect. */
export const linksRouter: FastifyPluginAsyncZod = async app => {
  app.post(
    "/links",
    {
      schema: { body: linkRequestSchema, response: { 200: linkReadingSchema } },
    },
    ({ body }) => readLink(body.text, fetchHeaders),
  );
};
