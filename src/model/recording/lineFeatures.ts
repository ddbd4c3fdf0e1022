import type {FeatureCollection} from 'geojson';

import {wrapDegrees} from '@/model/geo/sphere';
import type {LatLon} from '@/model/geo/types';

/** Longitudes run on past 180, so a line takes the short way over the antimeridian. */
export const linesOf = (
  paths: readonly (readonly LatLon[])[],
): FeatureCollection => ({
  type: 'FeatureCollection',
  features: paths
    .filter(path => path.length > 1)
    .map(path => {
      let east = path[0].lon;
      const coordinates = path.map(({lat, lon}) => {
        east += wrapDegrees(lon - east);
        return [east, lat];
      });
      return {
        type: 'Feature',
        properties: {},
        geometry: {type: 'LineString', coordinates},
      };
    }),
});
