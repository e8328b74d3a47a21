export function feel(_kind: "lift" | "tick"): void {}
