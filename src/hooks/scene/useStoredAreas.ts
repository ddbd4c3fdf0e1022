// SEAM(tiles)
import {EMPTY_SCENE, type Scene, type Viewport} from '@/model/scene/types';

/** Outlines of the downloads, when they are switched on. */
export const useStoredAreas = (_viewport: Viewport | null): Scene =>
  EMPTY_SCENE;
