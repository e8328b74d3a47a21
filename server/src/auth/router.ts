import formBody from "@fastify/formbody";
import {
  accountSchema,
  type Provider,
  providerSchema,
  RETURN_ADDRESSES,
  signInPageSchema,
  signInRequestSchema,
  stateSchema,
} from "@saved-places/common/wire/auth";
import type { FastifyReply } from "fastify";
import type { FastifyPluginAsyncZod } from "fastify-type-provider-zod";
import * as z from "zod";
import type { Config } from "../core/config";
import { openProviders } from "./providers";
import { answerForApp, providerAnswerSchema, signIn } from "./service";

const params = z.object({ provider: providerSchema });
const returnSchema = providerAnswerSchema.extend({ state: stateSchema });

export const authRouter: FastifyPluginAsyncZod<{ config: Config }> = async (
  app,
  { config },
) => {
  const providerNamed = openProviders(config);
  await app.register(formBody);

  app.get(
    "/auth/:provider",
    { schema: { params, response: { 200: signInPageSchema } } },
    async request => {
      const provider = await providerNamed(request.params.provider);
      const { endpoint, clientId, redirectUri } = provider;
      return {
        endpoint,
        clientId,
        params: { ...provider.params, redirect_uri: redirectUri },
      };
    },
  );

  app.post(
    "/auth/:provider",
    {
      schema: {
        params,
        body: signInRequestSchema,
        response: { 200: accountSchema },
      },
    },
    async request =>
      signIn(await providerNamed(request.params.provider), request.body),
  );

  /** The answer travels in the fragment, which no server or log sees. */
  async function passOn(
    name: Provider,
    { state, ...answer }: z.infer<typeof returnSchema>,
    reply: FastifyReply,
  ) {
    const told = new URLSearchParams({
      state,
      ...(await answerForApp(() => providerNamed(name), answer)),
    });
    return reply.redirect(
      `${RETURN_ADDRESSES[state.endsWith(".app") ? "app" : "web"]}#${told}`,
      303,
    );
  }
  app.get(
    "/auth/:provider/return",
    { schema: { params, querystring: returnSchema } },
    (request, reply) => passOn(request.params.provider, request.query, reply),
  );
  app.post(
    "/auth/:provider/return",
    { schema: { params, body: returnSchema } },
    (request, reply) => passOn(request.params.provider, request.body, reply),
  );
};
