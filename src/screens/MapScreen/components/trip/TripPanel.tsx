// SEAM(trip)
/** Recording and guidance figures and controls, docked under the map. */
export const TripPanel = () => null;
