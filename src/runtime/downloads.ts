// SEAM(tiles)
/** Called once at start-up. */
export const startDownloads = (): void => {};
