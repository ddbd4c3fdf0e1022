import {isOnEarth} from '@/model/geo/sphere';
import {MAX_ZOOM, MIN_ZOOM} from '@/model/scene/camera';
import type {Camera} from '@/model/scene/types';

const DEFAULT_ZOOM = 13;

const numberOf = (text: unknown) =>
  typeof text === 'string' && text.trim() !== '' ? Number(text) : NaN;

/** The camera that a link's `lat`, `lon` and `zoom` ask for, if they are valid. */
export const cameraOfLink = (query: Record<string, unknown>): Camera | null => {
  const place = {lat: numberOf(query.lat), lon: numberOf(query.lon)};
  if (!isOnEarth(place)) return null;
  const asked = numberOf(query.zoom);
  const zoom = Number.isNaN(asked) ? DEFAULT_ZOOM : asked;
  return {
    ...place,
    zoom: Math.max(MIN_ZOOM, Math.min(MAX_ZOOM, zoom)),
    bearing: 0,
    pitch: 0,
  };
};
