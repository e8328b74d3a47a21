export const MAX_PLACES = 25_000;
export const MAX_STOPS_PER_TRIP = 2_000;
export const MAX_DATA_BYTES = 50_000_000;
