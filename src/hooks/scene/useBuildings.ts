import {useCallback, useMemo} from 'react';

import {useAsync} from '@/hooks/useAsync';
import type {Job} from '@/model/async/pacer';
import {centreOf} from '@/model/geo/bounds';
import {tileAt, tileBounds} from '@/model/geo/mercator';
import {buildingsAround} from '@/model/landmarks/buildingFeatures';
import {BUILDING_ZOOM} from '@/model/landmarks/buildings';
import {EMPTY_SCENE, type Scene, type Viewport} from '@/model/scene/types';
import {tileSource} from '@/runtime/tiles';

/** Further out, a house is smaller than a point. */
const FIRST_ZOOM = 13;

export type BuildingScene = Scene & {credits?: string[]};

/** Extruded buildings for the 3D view; empty while the viewport is null. */
export const useBuildings = (viewport: Viewport | null): BuildingScene => {
  // They are read again only when the centre enters another tile.
  const {x, y} =
    viewport && viewport.zoom >= FIRST_ZOOM
      ? tileAt(viewport, BUILDING_ZOOM)
      : {x: undefined, y: undefined};
  const {value} = useAsync(
    useCallback(
      async (job: Job) => {
        if (x === undefined || y === undefined) return undefined;
        const centre = centreOf(tileBounds({z: BUILDING_ZOOM, x, y}));
        return buildingsAround(tileSource, centre, {signal: job.signal});
      },
      [x, y],
    ),
  );

  return useMemo(() => {
    if (!value?.features.length) return EMPTY_SCENE;
    const {features, credits} = value;
    return {
      credits,
      sources: {
        buildings: {
          type: 'geojson',
          data: {type: 'FeatureCollection', features},
        },
      },
      layers: [
        {
          id: 'buildings',
          type: 'fill-extrusion',
          source: 'buildings',
          paint: {
            'fill-extrusion-color': '#E6E2DA',
            'fill-extrusion-height': ['get', 'heightM'],
            'fill-extrusion-base': ['get', 'baseM'],
            'fill-extrusion-opacity': 0.92,
          },
        },
      ],
    };
  }, [value]);
};
