// SEAM(data)
import {EMPTY_SCENE, type Scene, type Viewport} from '@/model/scene/types';

/** The user's visible items; each feature has an `id` and a `kind` property. */
export const useRecordFeatures = (
  _viewport: Viewport | null,
  _hiddenItemId?: string,
): Scene => EMPTY_SCENE;
