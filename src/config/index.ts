export const REQUEST_TIMEOUT_MS = 20_000;
export const SEARCH_DELAY_MS = 300;

/** A bill stays legible at this size, and a photo comes to a few hundred KB. */
export const PHOTO_SIDE = 1600;
export const PHOTO_QUALITY_PERCENT = 70;
