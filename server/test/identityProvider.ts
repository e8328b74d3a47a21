import { createServer } from "node:http";
import { OAuth2Issuer, OAuth2Service } from "oauth2-mock-server";

/**
 * A real local OIDC provider. It has no form post, so a request for one gets a
 * page of ours that answers as Apple documents, with that provider's token.
 */
export async function startIdentityProvider(port = 0) {
  const issuer = new OAuth2Issuer();
  await issuer.keys.generate("RS256");
  const service = new OAuth2Service(issuer);
  service.on("beforeTokenSigning", token =>
    Object.assign(token.payload, { name: "Google Tester" }),
  );
  const tokenWith = (claims: object) =>
    issuer.buildToken({
      scopesOrTransform: (_, payload) =>
        Object.assign(payload, { sub: "tester", ...claims }),
    });

  const server = createServer(async (request, response) => {
    const query = new URL(request.url ?? "", "http://127.0.0.1").searchParams;
    if (query.get("response_mode") !== "form_post")
      return service.requestHandler(request, response);
    const fields = {
      state: query.get("state"),
      code: "unused",
      id_token: await tokenWith({
        aud: query.get("client_id"),
        nonce: query.get("nonce"),
      }),
      user: JSON.stringify({
        name: { firstName: "Apple", lastName: "Tester" },
      }),
    };
    const inputs = Object.entries(fields).map(
      ([name, value]) =>
        `<input type="hidden" name="${name}" value='${value}'>`,
    );
    response.setHeader("content-type", "text/html");
    response.end(
      `<form method="post" action="${query.get("redirect_uri")}">${inputs.join("")}<button>Continue</button></form>`,
    );
  });
  await new Promise<void>(done => server.listen(port, "127.0.0.1", done));
  issuer.url = `http://127.0.0.1:${(server.address() as { port: number }).port}`;
  return {
    tokenWith,
    /** Replaces the token endpoint's next answer. */
    answerNextWith: (statusCode: number, body: object) =>
      service.once("beforeResponse", answer =>
        Object.assign(answer, { statusCode, body }),
      ),
    stop: () => server.close(),
    settings: {
      AUTH_SECRET: "a secret that is only for these tests",
      GOOGLE_ISSUER: issuer.url,
      GOOGLE_CLIENT_ID: "google-client",
      GOOGLE_CLIENT_SECRET: "google-secret",
      APPLE_ISSUER: issuer.url,
      APPLE_CLIENT_ID: "apple-client",
    },
  };
}
