// SEAM(heights)
import type {LatLon} from '@/model/geo/types';

/** A one-line pill: height, slope and mesh. */
export const CentreReadout = (_: {place: LatLon}) => null;
