import type {Feature} from 'geojson';

import type {LatLon} from '@/model/geo/types';
import type {TilePainter} from '@/model/pictures/types';
import {rasterScene} from '@/model/scene/rasterScene';
import {LABEL_FONT, type Scene} from '@/model/scene/types';
import {marksAlong, placeAlong, transectThrough} from '@/model/sight/transect';

/** Short enough for a great circle to look smooth. */
const CHORD_M = 5000;

export type Pin = LatLon & {label: string; color: string};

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

/** A line along great circles, and lettered pins. */
export const pathScene = (
  path: readonly LatLon[],
  pins: Pin[],
  {line, casing}: {line: string; casing: string},
): Scene => {
  const points = pins.map(({lat, lon, ...properties}): Feature => ({
    type: 'Feature',
    properties,
    geometry: {type: 'Point', coordinates: [lon, lat]},
  }));
  const sourceOf = (features: Feature[]) =>
    ({type: 'geojson', data: {type: 'FeatureCollection', features}}) as const;
  const stroke = (id: string, color: string, width: number) =>
    ({
      id,
      type: 'line',
      source: 'tool-line',
      layout: {'line-join': 'round'},
      paint: {'line-color': color, 'line-width': width},
    }) as const;
  return {
    sources: {
      'tool-line': sourceOf(lineThrough(path)),
      'tool-pins': sourceOf(points),
    },
    layers: [
      stroke('tool-casing', casing, 6),
      stroke('tool-line', line, 3),
      {
        id: 'tool-pins',
        type: 'circle',
        source: 'tool-pins',
        paint: {
          'circle-color': ['get', 'color'],
          'circle-radius': ['case', ['==', ['get', 'label'], ''], 6, 10],
          'circle-stroke-color': casing,
          'circle-stroke-width': 2,
        },
      },
      {
        id: 'tool-pin-labels',
        type: 'symbol',
        source: 'tool-pins',
        layout: {
          'text-field': ['get', 'label'],
          'text-font': LABEL_FONT,
          'text-size': 13,
          'text-allow-overlap': true,
        },
        paint: {'text-color': casing},
      },
    ],
  };
};
