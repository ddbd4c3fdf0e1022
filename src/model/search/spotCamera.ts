import {
  latOfMercator,
  lonOfMercator,
  mercatorX,
  mercatorY,
} from '@/model/geo/mercator';
import {RADIANS, wrapDegrees} from '@/model/geo/sphere';
import type {LatLon} from '@/model/geo/types';
import {groundAt, worldSize, type Size} from '@/model/scene/camera';
import type {Camera} from '@/model/scene/types';
import type {FeatureKind, Spot} from '@/model/search/types';

/** Paths and names both show here. */
const WALKING_ZOOM = 14;
const ZOOMS: Partial<Record<FeatureKind, number>> = {
  city: 12,
  park: 12,
  town: 13,
  island: 13,
  road: 15,
  other: 16,
};
/** The width of map beside a card that is enough to show a spot in. */
const ROOM_BESIDE = 120;
const MARGIN = 24;

/** The view of a search's result. A view that is already a little closer stays so. */
export const cameraOn = (spot: Spot, from: Camera): Camera => {
  const least =
    (spot.type === 'feature' && ZOOMS[spot.place.kind]) || WALKING_ZOOM;
  const zoom = Math.min(Math.max(from.zoom, least), least + 2);
  return {...from, lat: spot.lat, lon: spot.lon, zoom};
};

/** The centre that brings a spot out from under a card at the bottom left, if it is under it. */
export const centreClearOf = (
  card: Size,
  spot: LatLon,
  view: Camera & Size,
): LatLon | undefined => {
  const size = worldSize(view.zoom);
  const east = (mercatorX(wrapDegrees(spot.lon - view.lon)) - 0.5) * size;
  const north = (mercatorY(view.lat) - mercatorY(spot.lat)) * size;
  const sin = Math.sin(view.bearing * RADIANS);
  const cos = Math.cos(view.bearing * RADIANS);
  const fromLeft = view.width / 2 + east * cos - north * sin;
  const fromFoot = view.height / 2 + east * sin + north * cos;
  const right = fromLeft - card.width - MARGIN;
  const ahead = fromFoot - card.height - MARGIN;
  if (right >= 0 || ahead >= 0) return undefined;
  const [x, y] =
    view.width - card.width >= ROOM_BESIDE
      ? groundAt(view, right, 0)
      : groundAt(view, 0, ahead);
  return {lat: latOfMercator(y), lon: wrapDegrees(lonOfMercator(x))};
};
