// SEAM(tiles)
export const CacheSettings = () => null;
