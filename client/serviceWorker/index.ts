// Keeps the browser app on the device. The build bundles this file, and lists
// the app's files in it.
import { cacheNames, clientsClaim } from "workbox-core";
import { createHandlerBoundToURL, precacheAndRoute } from "workbox-precaching";
import { NavigationRoute, registerRoute } from "workbox-routing";

declare const APP_FILES: { url: string; revision: string | null }[];
declare const self: {
  skipWaiting(): Promise<void>;
  clients: { matchAll(): Promise<unknown[]> };
  addEventListener(
    type: "install",
    listener: (event: { waitUntil(work: Promise<unknown>): void }) => void,
  ): void;
};

const BACKEND_PATH =
  /^\/(auth|geocode|health|links|matrix|openapi\.json|route|tiles)([/?]|$)/;
/** A file under these has a name of its own in each release. */
const VERSIONED_PATH = /^\/(_expo\/|assets\/|maplibre-)/;
const EARLIER_RELEASES = "earlier-releases";

/** An open tab still loads parts of its own release, which the server no longer has. */
async function keepOutgoingFiles() {
  const outgoing = await caches.open(cacheNames.precache);
  const earlier = await caches.open(EARLIER_RELEASES);
  const incoming = new Set(APP_FILES.map(({ url }) => `/${url}`));
  for (const request of await outgoing.keys()) {
    const { pathname } = new URL(request.url);
    if (!VERSIONED_PATH.test(pathname) || incoming.has(pathname)) continue;
    const response = await outgoing.match(request);
    if (response) await earlier.put(pathname, response);
  }
}

async function dropEarlierReleases() {
  const openTabs = await self.clients.matchAll();
  if (openTabs.length === 0) await caches.delete(EARLIER_RELEASES);
}

self.addEventListener("install", event =>
  event.waitUntil(keepOutgoingFiles().then(() => self.skipWaiting())),
);
clientsClaim();

precacheAndRoute(APP_FILES, { directoryIndex: "" });
registerRoute(
  ({ sameOrigin, url }) => sameOrigin && VERSIONED_PATH.test(url.pathname),
  async ({ request }) =>
    (await caches.match(request, { cacheName: EARLIER_RELEASES })) ??
    fetch(request),
);
registerRoute(
  new NavigationRoute(
    options => {
      options.event.waitUntil(dropEarlierReleases());
      return createHandlerBoundToURL("/index.html")(options);
    },
    { denylist: [BACKEND_PATH] },
  ),
);
