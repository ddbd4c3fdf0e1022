/** Coarser tiles would be all lines. */
export const CONTOUR_MIN_ZOOM = 11;
/** Every fifth line is heavier, and labelled. */
export const INDEX_EVERY = 5;

export const contourIntervalM = (tileZoom: number) => {
  if (tileZoom >= 16) return 5;
  if (tileZoom === 15) return 10;
  return tileZoom === 14 ? 20 : 50;
};
