export const durationMs = { slow: 260 };

/** Control points of the curve on which things come to rest. */
export const SETTLE_CURVE = [0.22, 1, 0.36, 1] as const;

export const PRESSED_SCALE = 0.96;
