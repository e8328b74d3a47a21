// What Sentry's Relay adds to an event from the connection, in a project with
// default settings. The rules are those of getsentry/relay, in
// relay-event-normalization: `normalize_ip_addresses`, `normalize_user_geoinfo`
// and `client_ip.rs`.

export const SENDER = {
  ip: "203.0.113.7",
  city: "Kyoto",
  network: "Kyoto Net",
};
const AUTO = "{{auto}}";
const PLATFORMS_WITH_IP = ["javascript", "cocoa", "objc"];

const lookUp = ip => (ip === SENDER.ip ? SENDER : undefined);

/** The event as it would be stored. */
export function relayed(event) {
  const user = { ...event.user };
  const given = [user.ip_address, event.request?.env?.REMOTE_ADDR].find(
    ip => ip && ip !== AUTO,
  );
  const setting = event.sdk?.settings?.infer_ip;
  const infersIp =
    setting !== "never" &&
    (setting === "auto" ||
      user.ip_address === AUTO ||
      PLATFORMS_WITH_IP.includes(event.platform));
  user.ip_address = given ?? (infersIp ? SENDER.ip : undefined);

  // "never" does not stop these lookups.
  const found = lookUp(given ?? SENDER.ip);
  user.geo ??= found && { city: found.city };
  const tags = { ...event.tags, "client.as.organization": found?.network };
  return JSON.parse(JSON.stringify({ ...event, user, tags }));
}

/** What a stored event reveals of its sender. */
export const leaksOf = event =>
  Object.values(SENDER).filter(fact =>
    JSON.stringify(relayed(event)).includes(fact),
  );
