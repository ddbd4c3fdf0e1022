// SEAM(tools)
import type {LatLon} from '@/model/geo/types';

export const PanoramaScreen = (_: {from?: LatLon}) => null;
