export const REQUEST_TIMEOUT_MS = 20_000;
export const SEARCH_DELAY_MS = 300;
