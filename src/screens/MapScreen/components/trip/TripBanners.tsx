// SEAM(trip)
/** Position off, no GPS, poor fixes, off track and the recording badge, over the top of the map. */
export const TripBanners = () => null;
