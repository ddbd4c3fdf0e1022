// SEAM(heights)
import {EMPTY_SCENE, type Scene, type Viewport} from '@/model/scene/types';

/** Contours and mesh coverage. */
export const useTerrainOverlays = (_viewport: Viewport | null): Scene =>
  EMPTY_SCENE;
