import { expect, onTestFinished, test } from "vitest";
import { startServer } from "../../bench/support/server";
import { buildServer, COMMAND } from "../../scripts/serverBuild";
import { TOWN_DATA_DIR } from "./townData";

test("the bundled command serves under plain Node", async () => {
  await buildServer();
  const { url, stop } = await startServer({ DATA_DIR: TOWN_DATA_DIR }, [
    COMMAND,
  ]);
  onTestFinished(() => void stop());
  const get = async path => (await fetch(url + path)).json();
  expect(await get("/geocode?q=quillon")).toContainEqual(
    expect.objectContaining({ name: "Quillon Street" }),
  );
  expect((await get("/geocode?q=colosseum"))[0].city).toBe("Rome");
  expect(await get("/route?mode=walk&points=20,20;20.01,20")).toHaveProperty(
    "seconds",
  );
});
