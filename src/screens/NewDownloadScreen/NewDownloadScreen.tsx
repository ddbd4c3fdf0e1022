// SEAM(tiles)
export const NewDownloadScreen = (_: {alongItemId?: string}) => null;
