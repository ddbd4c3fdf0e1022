// SEAM(trip)
export const TrackDetailScreen = (_: {id: string}) => null;
