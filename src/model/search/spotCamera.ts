import type {LatLon} from '@/model/geo/types';
import type {Size} from '@/model/scene/camera';
import type {Camera} from '@/model/scene/types';
import {offsetInView, placeInView} from '@/model/scene/viewOffset';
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
  const offset = offsetInView(view, spot);
  const right = view.width / 2 + offset.right - card.width - MARGIN;
  const up = view.height / 2 + offset.up - card.height - MARGIN;
  if (right >= 0 || up >= 0) return undefined;
  const hasRoomBeside = view.width - card.width >= ROOM_BESIDE;
  return placeInView(view, hasRoomBeside ? {right, up: 0} : {right: 0, up});
};
