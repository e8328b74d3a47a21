import { createServer } from "node:http";
import { text } from "node:stream/consumers";
import { relayed } from "../../client/test/relay";
import { REPORTS_PORT } from "../../scripts/testPorts";
import { test as base } from "./app";

/** Stands where Sentry would, and records every byte that reaches it and what Sentry would store. */
export const test = base.extend({
  // biome-ignore lint/correctness/noEmptyPattern: Playwright reads a fixture's needs from this pattern
  sentry: async ({}, use) => {
    const sentry = {
      wire: "",
      events: [],
      stored: () => sentry.events.map(relayed),
      /** A loaded machine adds freezes and slow starts of its own. */
      faults: () =>
        sentry.events.filter(({ tags }) => tags.seconds === undefined),
      codes: () => sentry.faults().map(event => event.tags.code),
      answer: response => response.end("{}"),
    };
    const server = createServer(async (request, response) => {
      const body = await text(request);
      sentry.wire += `${request.url}\n${JSON.stringify(request.headers)}\n${body}\n`;
      sentry.events.push(JSON.parse(body.split("\n")[2]));
      response.setHeader("access-control-allow-origin", "*");
      sentry.answer(response);
    });
    await new Promise(done => server.listen(REPORTS_PORT, "127.0.0.1", done));
    await use(sentry);
    server.closeAllConnections();
    await new Promise(done => server.close(done));
  },
});
