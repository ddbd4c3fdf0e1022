// SEAM(trip)
import {EMPTY_SCENE, type Scene, type Viewport} from '@/model/scene/types';

/** The plan being followed and the live track. */
export const useTripLines = (_viewport: Viewport | null): Scene => EMPTY_SCENE;
