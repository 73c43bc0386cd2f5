/** Connected and connecting watches together. */
export const MAX_CONNECTIONS = 8;

export const STALE_READING_THRESHOLD_MS = 15_000;
export const LOST_THRESHOLD_MS = 30_000;
