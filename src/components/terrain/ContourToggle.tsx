// SEAM(heights)
/** A MapButton. */
export const ContourToggle = () => null;
