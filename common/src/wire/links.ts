import * as z from "zod";
import { latLngSchema } from "../geo";

export const MAX_SHARED_TEXT_LENGTH = 20_000;

const REQUEST_FAILURES = ["offline", "busy", "server-error"] as const;

export const linkRequestSchema = z.object({
  text: z.string().max(MAX_SHARED_TEXT_LENGTH),
});

const described = z.object({
  name: z.string().optional(),
  address: z.string().optional(),
  /** The link as it stood in the text. */
  url: z.string().optional(),
  /** Other links that were shared with it, each in its line. */
  note: z.string().optional(),
  /** The link is a route, and this is its destination. */
  isRoute: z.boolean().optional(),
  /** Google offsets its points in mainland China. */
  isFromGoogle: z.boolean().optional(),
});

const hinted = described.extend({
  /** Roughly where to look. It is never the place's exact point. */
  near: latLngSchema.optional(),
  /** `near` is only where the sender's map stood, perhaps a town away. */
  isNearAView: z.boolean().optional(),
});

export const linkReadingSchema = z.discriminatedUnion("type", [
  described.extend({ type: z.literal("place"), ...latLngSchema.shape }),
  hinted.extend({
    type: z.literal("lookup"),
    query: z.string(),
    /** The words were searched for, and may mean no one place. */
    isSearch: z.boolean().optional(),
    /** The link has only an id, and the words are from the lines above it. */
    hasOnlyId: z.boolean().optional(),
  }),
  hinted.extend({
    type: z.literal("unreadable"),
    reason: z.enum([
      "not-a-map-link",
      "no-place",
      "list",
      "search",
      ...REQUEST_FAILURES,
      "dead-link",
      "too-long",
    ]),
  }),
]);
export type LinkReading = z.infer<typeof linkReadingSchema>;

export type UnreadableReason = Extract<
  LinkReading,
  { type: "unreadable" }
>["reason"];

/** Why a request got no answer this time. */
export type RequestFailure = (typeof REQUEST_FAILURES)[number];

export const isRequestFailure = (reason: string): reason is RequestFailure =>
  REQUEST_FAILURES.some(failure => failure === reason);

export const failureOfStatus = (status: number): RequestFailure =>
  status === 429 ? "busy" : "server-error";
