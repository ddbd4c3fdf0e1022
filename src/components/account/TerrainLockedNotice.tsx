// SEAM(account)
/** Over the map: why the plain hillshade shows. */
export const TerrainLockedNotice = () => null;
