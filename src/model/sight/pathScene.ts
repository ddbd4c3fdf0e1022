import type {Feature} from 'geojson';

import type {LatLon} from '@/model/geo/types';
import type {TilePainter} from '@/model/pictures/types';
import {HALO, sceneOfFeatures} from '@/model/scene/featureScene';
import {rasterScene} from '@/model/scene/rasterScene';
import type {SceneLayer} from '@/model/scene/types';
import {marksAlong, placeAlong, transectThrough} from '@/model/sight/transect';

/** Short enough for a great circle to look smooth. */
const CHORD_M = 5000;

const lineThrough = (path: readonly LatLon[]): Feature[] => {
  const transect = transectThrough(path);
  if (transect.legs.length === 0) return [];
  let lon = path[0].lon;
  const coordinates = marksAlong(transect, CHORD_M).map(alongM => {
    const place = placeAlong(transect, alongM);
    lon = place.lon - 360 * Math.round((place.lon - lon) / 360);
    return [lon, place.lat];
  });
  return [
    {
      type: 'Feature',
      properties: {},
      geometry: {type: 'LineString', coordinates},
    },
  ];
};

/** An overlay under a tool's line and pins. */
export const overlayScene = (painter: TilePainter, opacity = 1) =>
  rasterScene(painter, opacity, 'tool-overlay');

const stroke = (id: string, color: string, width: number): SceneLayer => ({
  id,
  type: 'line',
  source: 'tool-line',
  layout: {'line-join': 'round'},
  paint: {'line-color': color, 'line-width': width},
});

/** A line along great circles. */
export const pathScene = (path: readonly LatLon[], color: string) =>
  sceneOfFeatures('tool-line', lineThrough(path), [
    stroke('tool-casing', HALO, 6),
    stroke('tool-line', color, 3),
  ]);
