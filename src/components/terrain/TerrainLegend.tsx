// SEAM(heights)
/** A small legend over the map while a palette, slope classes or mesh coverage show. */
export const TerrainLegend = () => null;
