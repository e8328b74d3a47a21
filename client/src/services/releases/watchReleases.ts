import { onSecondChance } from "@/services/connectivity/onSecondChance";

/** Keeping the whole app for offline use must not slow its first screen. */
const INSTALL_DELAY_MS = 2_000;

/** Each release's page names its own scripts. */
async function isOutdated(): Promise<boolean> {
  const script = document.querySelector("script[src]")?.getAttribute("src");
  const page = await (await fetch("/index.html")).text();
  // A captive portal's page is no release.
  return page.includes('id="root"') && !page.includes(script ?? "");
}

/**
 * Keeps the app on the device, and calls back while a reload would bring a
 * newer release. Until then this one goes on working.
 */
export function watchReleases(onNewRelease: (reload: () => void) => void) {
  if (__DEV__) return;
  const check = () =>
    isOutdated().then(
      isOld => isOld && onNewRelease(() => location.reload()),
      () => {},
    );
  // Only a page served over HTTPS, or from this machine, has one.
  const worker = navigator.serviceWorker as ServiceWorkerContainer | undefined;
  const install = () =>
    worker
      ?.register("/serviceWorker.js")
      .then(registration => registration.update())
      // With no connection, the next chance will do.
      .catch(() => {});
  worker?.addEventListener("controllerchange", check);
  setTimeout(install, INSTALL_DELAY_MS);
  onSecondChance(() => {
    void install();
    void check();
  });
}
