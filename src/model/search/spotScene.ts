import type {LatLon} from '@/model/geo/types';
import {positionOf} from '@/model/records/geometry';
import {HALO, sceneOfFeatures} from '@/model/scene/featureScene';

const SOURCE = 'spot';

const ring = (id: string, color: string, radius: number, width: number) =>
  ({
    id: `${SOURCE}-${id}`,
    type: 'circle',
    source: SOURCE,
    paint: {
      'circle-opacity': 0,
      'circle-radius': radius,
      'circle-stroke-color': color,
      'circle-stroke-width': width,
    },
  }) as const;

/** A ring, which leaves the map's own sign in view. */
export const spotScene = (spot: LatLon, color: string) =>
  sceneOfFeatures(
    SOURCE,
    [
      {
        type: 'Feature',
        geometry: {type: 'Point', coordinates: positionOf(spot)},
        properties: {},
      },
    ],
    [ring('halo', HALO, 8, 6), ring('ring', color, 9.5, 3)],
  );
