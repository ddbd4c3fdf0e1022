// SEAM(trip)
/** Record and Navigate, as ToolbarButtons. */
export const TripTools = () => null;
