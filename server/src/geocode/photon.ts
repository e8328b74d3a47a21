import * as z from "zod";
import { HttpError } from "../core/errors";
import { askUpstream } from "../core/upstream";
import { MAX_HITS, type Search } from "./service";

const answerSchema = z.object({
  features: z.array(
    z.object({
      geometry: z.object({ coordinates: z.tuple([z.number(), z.number()]) }),
      properties: z.record(z.string(), z.coerce.string()),
    }),
  ),
});

export const photonSearch =
  (baseUrl: string): Search =>
  async ({ q, near, languages }) => {
    const query = new URLSearchParams({
      q,
      limit: `${MAX_HITS}`,
      ...(near && { lat: `${near.lat}`, lon: `${near.lng}` }),
    });
    const { body } = await askUpstream(
      `${baseUrl.replace(/\/$/, "")}/api?${query}`,
      // Photon refuses a `lang` that it lacks, but picks from this header.
      { headers: languages ? { "accept-language": languages } : {} },
    );
    const answer = answerSchema.safeParse(body).data;
    if (!answer) throw new HttpError(502, "The search engine failed.");
    return answer.features.map(({ geometry, properties: tags }) => {
      const [lng, lat] = geometry.coordinates;
      const street = [tags.street, tags.housenumber].filter(Boolean).join(" ");
      const name = tags.name ?? street;
      const kind =
        tags.type === "city"
          ? "town"
          : tags.type === "street"
            ? "street"
            : tags.name
              ? (tags.osm_value ?? "place")
              : "address";
      const address = [street, tags.city, tags.state, tags.country]
        .filter(Boolean)
        .join(", ");
      return {
        name,
        lat,
        lng,
        address,
        kind,
        street: kind === "street" ? name : tags.street,
        houseNumber: tags.housenumber,
        isTown: kind === "town" || undefined,
        isApproximate: kind === "street" || kind === "town" || undefined,
        city: kind === "town" ? name : tags.city,
        countryCode: tags.countrycode?.toUpperCase(),
      };
    });
  };
