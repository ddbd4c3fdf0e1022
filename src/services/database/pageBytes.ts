/** Each fix rewrites a few whole pages, so a phone's are modest. */
export const PAGE_BYTES = 16_384;
