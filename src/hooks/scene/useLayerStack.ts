// SEAM(tiles)
import {EMPTY_SCENE, type Scene, type Viewport} from '@/model/scene/types';

export type Credit = {text: string; url?: string};
/** The base and overlays, and the credits that this view owes. */
export const useLayerStack = (
  _viewport: Viewport | null,
  _is3d = false,
): {scene: Scene; credits: Credit[]} => ({scene: EMPTY_SCENE, credits: []});
