import { formatPoint, type LatLng } from "@saved-places/common/geo";
import {
  MAX_MATRIX_POINTS,
  type MatrixAnswer,
  matrixAnswerSchema,
  type RouteAnswer,
  routeAnswerSchema,
  type TravelMode,
} from "@saved-places/common/wire/route";
import { estimateLeg } from "@/domain/schedule/estimate";
import { askBackend, backendUrl } from "@/services/backend";

/** The backend has no road there. Any other failure may pass. */
const NO_ROAD = 422;

export interface RoutedLeg extends RouteAnswer {
  isEstimate: boolean;
  /** Set when the backend failed. The least time to wait before asking again. */
  retryAfterMs?: number;
}

export interface Router {
  /** Gives an estimate when offline, refused or out of time. */
  route(mode: TravelMode, from: LatLng, to: LatLng): Promise<RoutedLeg>;
  /** Road seconds between all the points, where they can be had. */
  matrix(
    mode: TravelMode,
    points: readonly LatLng[],
  ): Promise<MatrixAnswer["seconds"] | undefined>;
}

const localRouter: Router = {
  route: async (mode, from, to) => ({
    ...estimateLeg(mode, from, to),
    isEstimate: true,
  }),
  matrix: async () => undefined,
};

const request = (mode: TravelMode, points: readonly LatLng[]) => ({
  query: { mode, points: points.map(formatPoint).join(";") },
});

const backendRouter: Router = {
  async route(mode, from, to) {
    const answer = await askBackend(
      "/route",
      routeAnswerSchema,
      request(mode, [from, to]),
    );
    if (answer.ok) return { ...answer.value, isEstimate: false };
    const estimate = await localRouter.route(mode, from, to);
    if (answer.reason !== "refused") return { ...estimate, retryAfterMs: 0 };
    return answer.status === NO_ROAD
      ? estimate
      : { ...estimate, retryAfterMs: answer.retryAfterMs ?? 0 };
  },
  async matrix(mode, points) {
    if (points.length > MAX_MATRIX_POINTS) return undefined;
    const answer = await askBackend(
      "/matrix",
      matrixAnswerSchema,
      request(mode, points),
    );
    return answer.ok ? answer.value.seconds : undefined;
  },
};

export const router = backendUrl ? backendRouter : localRouter;
