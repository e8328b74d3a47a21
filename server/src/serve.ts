import { createApp } from "./app";
import type { Config } from "./core/config";

export async function serve(config: Config): Promise<void> {
  const app = await createApp(config);
  const address = await app.listen({ host: config.HOST, port: config.PORT });
  console.log(`Saved Places is running at ${address}`);
  // Not `once`: the lock's library ends the process when no other listener is left.
  for (const signal of ["SIGINT", "SIGTERM"])
    process.on(signal, () => void app.close());
}
