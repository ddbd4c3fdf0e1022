// SEAM(data)
export const PlaybackScreen = (_: {id: string}) => null;
