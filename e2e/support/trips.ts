import { placeAt, planOf } from "../../client/test/sampleTrips";
import { expect, openApp, storedData } from "./app";

/** Places 400 m apart, where the backend has no roads. */
export const named = (names, startKm = 0) =>
  [...names].map((name, at) =>
    placeAt(startKm + at * 0.4, 0, { name: `Stop ${name}` }),
  );

export const openTrip = (page, data) =>
  openApp(page, data, `/trips/${data.trips[0].id}`);

/** The stored plan, like "AB|C|D" with the backup list last. */
export const storedPlan = page =>
  expect.poll(async () => {
    const { days, backup } = planOf(await storedData(page));
    return [...days.map(day => day.stops), backup]
      .map(list =>
        list.map(({ place }) => place.name.replace("Stop ", "")).join(""),
      )
      .join("|");
  });

export const stopRow = (page, name) =>
  page.getByRole("button", { name: new RegExp(`Stop ${name} (Stay|Sleep)`) });
export const handleOf = (page, name) =>
  stopRow(page, name)
    .locator("..")
    .getByTestId(/^handle/);

export async function centreOf(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** A real mouse or a real finger. */
export async function pointerOf(page, kind) {
  const session = await page.context().newCDPSession(page);
  const touch = (type, ...touchPoints) =>
    session.send("Input.dispatchTouchEvent", { type, touchPoints });
  const isTouch = kind === "touch";
  let at;
  return {
    async down(point) {
      at = point;
      if (isTouch) return touch("touchStart", at);
      await page.mouse.move(at.x, at.y);
      await page.mouse.down();
    },
    async moveTo(y) {
      for (let left = 8; left > 0; left--) {
        at = { x: at.x, y: at.y + (y - at.y) / left };
        await (isTouch ? touch("touchMove", at) : page.mouse.move(at.x, at.y));
      }
    },
    up: () => (isTouch ? touch("touchEnd") : page.mouse.up()),
  };
}
