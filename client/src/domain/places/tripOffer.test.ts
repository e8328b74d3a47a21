import { expect, test } from "vitest";
import { aPlace } from "../../../test/sampleData";
import { offerOfList, placesOffered } from "./tripOffer";

const inLisbon = () => aPlace({ lat: 38.71, lng: -9.14, city: "Lisbon" });
const porto = aPlace({ lat: 41.15, lng: -8.61, city: "Porto" });

test("an offer takes in what was saved nearby after it", () => {
  const [older, sight, hotel] = [inLisbon(), inLisbon(), inLisbon()];
  const offer = { townName: "Lisbon", placeIds: [sight.id] };
  expect(placesOffered([older, sight, porto, hotel], offer)).toEqual([
    sight,
    hotel,
  ]);
});

test("only a list around one town is offered", () => {
  const places = [inLisbon(), inLisbon(), inLisbon()];
  expect(offerOfList(places).townName).toBe("Lisbon");
  expect(offerOfList([...places, porto])).toBeUndefined();
});
