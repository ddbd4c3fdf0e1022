import type {Feature} from 'geojson';

import {cellSizeM} from '@/model/geo/mercator';
import {travel, wrapDegrees} from '@/model/geo/sphere';
import type {Fix} from '@/model/recording/types';
import {EMPTY_SCENE, type Scene, type SceneLayer} from '@/model/scene/types';

export const POSITION_DOT_LAYER = 'position-dot';

const BLUE = '#1A73E8';
const BEAM_POINTS = 44;
const BEAM_DEG = 50;

const only = (part: string) => ({
  id: `position-${part}`,
  source: 'position',
  filter: ['==', ['get', 'part'], part] as ['==', ['get', string], string],
});

const LAYERS: SceneLayer[] = [
  {
    ...only('accuracy'),
    type: 'fill',
    paint: {
      'fill-color': BLUE,
      'fill-opacity': 0.15,
      'fill-outline-color': BLUE,
    },
  },
  {
    ...only('beam'),
    type: 'fill',
    paint: {'fill-color': BLUE, 'fill-opacity': 0.4},
  },
  {
    ...only('dot'),
    type: 'circle',
    paint: {
      'circle-radius': 7,
      'circle-color': BLUE,
      'circle-stroke-width': 3,
      'circle-stroke-color': '#FFFFFF',
    },
  },
];

const arc = (fix: Fix, radiusM: number, fromDeg: number, spanDeg: number) => {
  const steps = Math.ceil(spanDeg / 10);
  return Array.from({length: steps + 1}, (_, step) => {
    const bearing = (fromDeg + (spanDeg * step) / steps) % 360;
    const {lat, lon} = travel(fix, bearing, radiusM);
    return [fix.lon + wrapDegrees(lon - fix.lon), lat];
  });
};

const area = (part: string, ring: number[][]): Feature => ({
  type: 'Feature',
  properties: {part},
  geometry: {type: 'Polygon', coordinates: [ring]},
});

/** The dot, its accuracy circle and a beam where the phone points. */
export const positionScene = (
  fix: Fix | null,
  headingDeg: number | null,
  zoom: number,
): Scene => {
  if (!fix) return EMPTY_SCENE;
  const here = [fix.lon, fix.lat];
  const features: Feature[] = [
    area('accuracy', arc(fix, fix.accuracyM, 0, 360)),
    {
      type: 'Feature',
      properties: {part: 'dot'},
      geometry: {type: 'Point', coordinates: here},
    },
  ];
  if (headingDeg !== null) {
    const reachM = BEAM_POINTS * cellSizeM(fix.lat, zoom + 1);
    const edge = arc(fix, reachM, headingDeg - BEAM_DEG / 2, BEAM_DEG);
    features.push(area('beam', [here, ...edge, here]));
  }
  const data = {type: 'FeatureCollection' as const, features};
  return {sources: {position: {type: 'geojson', data}}, layers: LAYERS};
};
