import type {Feature} from 'geojson';

import type {LatLon} from '@/model/geo/types';
import {positionOf} from '@/model/records/geometry';
import type {Scene, SceneLayer} from '@/model/scene/types';

/** Rings a line, dot or label, so that it reads on any ground. */
export const HALO = '#FFFFFF';

export const ROUND_LINE = {'line-join': 'round', 'line-cap': 'round'} as const;

export const sceneOfFeatures = (
  source: string,
  features: Feature[],
  layers: SceneLayer[],
): Scene => ({
  sources: {
    [source]: {type: 'geojson', data: {type: 'FeatureCollection', features}},
  },
  layers,
});

/** White-ringed dots, in a source and a layer named `id`. */
export const dotScene = (
  id: string,
  places: LatLon[],
  color: string,
  radius: number,
) =>
  sceneOfFeatures(
    id,
    places.map(place => ({
      type: 'Feature',
      geometry: {type: 'Point', coordinates: positionOf(place)},
      properties: {},
    })),
    [
      {
        id,
        type: 'circle',
        source: id,
        paint: {
          'circle-color': color,
          'circle-radius': radius,
          'circle-stroke-color': HALO,
          'circle-stroke-width': radius / 3,
        },
      },
    ],
  );
