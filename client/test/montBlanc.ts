import { aPlace } from "./sampleData";

export const MONT_BLANC = [
  aPlace({ name: "Chamonix", lat: 45.9237, lng: 6.8694, countryCode: "FR" }),
  aPlace({ name: "Courmayeur", lat: 45.7917, lng: 6.9717, countryCode: "IT" }),
  aPlace({ name: "Martigny", lat: 46.1028, lng: 7.0728, countryCode: "CH" }),
];
