/** Coarser tiles would be all lines. */
export const CONTOUR_MIN_ZOOM = 11;
/** From this tile zoom a screen spans a walk, and contours are on unless switched off. */
export const WALKING_ZOOM = 14;
/** Every fifth line is heavier, and labelled. */
export const INDEX_EVERY = 5;

/** From walking zoom on, lines lie about nine points apart on a 30° slope. */
export const contourIntervalM = (tileZoom: number) => {
  if (tileZoom >= 17) return 5;
  if (tileZoom === 16) return 10;
  return tileZoom === 15 ? 20 : 50;
};
