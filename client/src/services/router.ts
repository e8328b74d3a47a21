import { formatPoint, type LatLng } from "@saved-places/common/geo";
import {
  type RouteAnswer,
  routeAnswerSchema,
  type TravelMode,
} from "@saved-places/common/wire/route";
import { estimateLeg } from "@/domain/trips/estimate";
import { askBackend, backendUrl } from "./backend";

export interface Router {
  /** Gives an estimate when offline, refused or out of time. */
  route(
    mode: TravelMode,
    from: LatLng,
    to: LatLng,
  ): Promise<RouteAnswer & { isEstimate: boolean }>;
}

const localRouter: Router = {
  route: async (mode, from, to) => ({
    ...estimateLeg(mode, from, to),
    isEstimate: true,
  }),
};

const backendRouter: Router = {
  async route(mode, from, to) {
    const points = `${formatPoint(from)};${formatPoint(to)}`;
    const answer = await askBackend("/route", routeAnswerSchema, {
      query: { mode, points },
    });
    return answer.ok
      ? { ...answer.value, isEstimate: false }
      : localRouter.route(mode, from, to);
  },
};

export const router = backendUrl ? backendRouter : localRouter;
