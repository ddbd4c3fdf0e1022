// SEAM(tiles)
export const DownloadsScreen = () => null;
