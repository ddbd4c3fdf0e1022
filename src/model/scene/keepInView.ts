import {contains} from '@/model/geo/bounds';
import type {LatLon} from '@/model/geo/types';
import {viewportOf} from '@/model/scene/camera';
import type {Viewport} from '@/model/scene/types';

const FLAT_SHARE = 0.85;
/** Tilted, the near half of the view is short, and a slope lifts or sinks the walker. */
const TILTED_SHARE = 0.2;

/** Whether a place is near enough to the centre that the map need not move to keep it in view. */
export const isWellInView = (viewport: Viewport, place: LatLon) => {
  const {width, height, ...camera} = viewport;
  const side = Math.min(width, height) * TILTED_SHARE;
  const middle =
    camera.pitch > 0
      ? {width: side, height: side}
      : {width: width * FLAT_SHARE, height: height * FLAT_SHARE};
  return contains(viewportOf({...camera, pitch: 0}, middle).bounds, place);
};
