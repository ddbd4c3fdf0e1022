import {useCallback, useMemo} from 'react';

import {useAsync} from '@/hooks/useAsync';
import type {Job} from '@/model/async/pacer';
import {centreOf} from '@/model/geo/bounds';
import {tileAt, tileBounds} from '@/model/geo/mercator';
import {buildingsAround} from '@/model/landmarks/buildingFeatures';
import {BUILDING_ZOOM} from '@/model/landmarks/buildings';
import {
  EMPTY_SCENE,
  type Scene,
  type SceneLayer,
  type Viewport,
} from '@/model/scene/types';
import {tileSource} from '@/runtime/tiles';

/** Further out, a house is smaller than a point. */
const FIRST_ZOOM = 13;

const LAYERS = {
  solid: {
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
  flat: {
    id: 'buildings',
    type: 'fill',
    source: 'buildings',
    // The user's tracks and names lie under them.
    paint: {
      'fill-color': '#6B7479',
      'fill-outline-color': '#1A202C',
      'fill-opacity': 0.35,
    },
  },
} satisfies Record<string, SceneLayer>;

/** The buildings around the view's centre; empty while the viewport is null. */
export const useBuildings = (
  viewport: Viewport | null,
  form: keyof typeof LAYERS = 'solid',
) => {
  // They are read again only when the centre enters another tile.
  const {x, y} =
    viewport && viewport.zoom >= FIRST_ZOOM
      ? tileAt(viewport, BUILDING_ZOOM)
      : {x: undefined, y: undefined};
  const {value, isLoading} = useAsync(
    useCallback(
      async (job: Job) => {
        if (x === undefined || y === undefined) return undefined;
        const centre = centreOf(tileBounds({z: BUILDING_ZOOM, x, y}));
        return buildingsAround(tileSource, centre, {signal: job.signal});
      },
      [x, y],
    ),
  );

  const scene = useMemo((): Scene => {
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
      layers: [LAYERS[form]],
    };
  }, [value, form]);
  return {scene, isLoading: isLoading && x !== undefined};
};
