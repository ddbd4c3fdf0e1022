// SEAM(heights)
/** Style, detail, palette, contours and mesh coverage; sits in the layer sheet. */
export const TerrainControls = () => null;
