// SEAM(tools)
import {EMPTY_SCENE, type Scene, type Viewport} from '@/model/scene/types';

/** Extruded buildings for the 3D view; empty while the viewport is null. */
export const useBuildings = (_viewport: Viewport | null): Scene => EMPTY_SCENE;
