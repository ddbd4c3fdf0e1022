import type {Feature} from 'geojson';

import type {LatLon} from '@/model/geo/types';
import {HALO, sceneOfFeatures} from '@/model/scene/featureScene';
import {LABEL_FONT, type SceneLayer} from '@/model/scene/types';

/** A disc with a letter in it, or a dot if `label` is empty. */
export type Marker = LatLon & {label: string; color: string; caption?: string};

const SOURCE = 'pins';

const LAYERS: SceneLayer[] = [
  {
    id: 'pins',
    type: 'circle',
    source: SOURCE,
    paint: {
      'circle-color': ['get', 'color'],
      'circle-radius': ['case', ['==', ['get', 'label'], ''], 6, 10],
      'circle-stroke-color': HALO,
      'circle-stroke-width': 2,
    },
  },
  {
    id: 'pin-captions',
    type: 'symbol',
    source: SOURCE,
    filter: ['has', 'caption'],
    layout: {
      'text-field': ['get', 'caption'],
      'text-font': LABEL_FONT,
      'text-size': 13,
      'text-variable-anchor': ['top', 'bottom', 'left', 'right'],
      'text-radial-offset': 1.1,
    },
    paint: {
      'text-color': ['get', 'color'],
      'text-halo-color': HALO,
      'text-halo-width': 2,
    },
  },
  {
    id: 'pin-labels',
    type: 'symbol',
    source: SOURCE,
    layout: {
      'text-field': ['get', 'label'],
      'text-font': LABEL_FONT,
      'text-size': 13,
      'text-padding': 0,
      'text-allow-overlap': true,
    },
    paint: {'text-color': HALO},
  },
];

/** Dots lie under the discs, so that none covers a letter. */
export const markerScene = (markers: Marker[]) =>
  sceneOfFeatures(
    SOURCE,
    [
      ...markers.filter(({label}) => !label),
      ...markers.filter(({label}) => label),
    ].map(({lat, lon, label, color, caption}): Feature => ({
      type: 'Feature',
      properties: {label, color, ...(caption && {caption})},
      geometry: {type: 'Point', coordinates: [lon, lat]},
    })),
    LAYERS,
  );
