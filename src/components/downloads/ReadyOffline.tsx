// SEAM(tiles)
/** Checks the disk for a track, route or point, and offers to fetch the gaps. */
export const ReadyOffline = (_: {itemId: string; isQuietWhenReady?: boolean}) =>
  null;
