// SEAM(heights)
import type {TerrainLook} from '@/model/relief/types';

const LOOK: TerrainLook = {style: 'standard', detail: 0.5, palette: null};
/** The user's choice, or the plain hillshade while the terrain map is locked. */
export const useTerrainLook = (): TerrainLook => LOOK;
