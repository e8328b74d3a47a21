import { type LinkFetch, readLink } from "@saved-places/common/links";
import { linkRequestSchema } from "@saved-places/common/wire/links";
import type { FastifyInstance } from "fastify";

const fetchHeaders: LinkFetch = async (url, init) => {
  const response = await fetch(url, init);
  await response.body?.cancel();
  return response;
};

/** Follows short links for browsers, which cannot read a redirect. */
export async function linksRouter(app: FastifyInstance): Promise<void> {
  app.post("/links", async (request, reply) => {
    const body = linkRequestSchema.safeParse(request.body);
    return body.success
      ? readLink(body.data.text, fetchHeaders)
      : reply
          .code(400)
          .send({ detail: `text: ${body.error.issues[0]?.message}` });
  });
}
