import type {ContourLabel} from '@/model/contours/placeLabels';
import {LABEL_FONT, type Scene} from '@/model/scene/types';
import {formatHeight, type Units} from '@/model/units/format';

export const contourLabelScene = (
  labels: ContourLabel[],
  units: Units,
): Scene => ({
  sources: {
    'contour-labels': {
      type: 'geojson',
      data: {
        type: 'FeatureCollection',
        features: labels.map(({eleM, baseline}) => ({
          type: 'Feature',
          properties: {text: formatHeight(eleM, units)},
          geometry: {type: 'LineString', coordinates: baseline},
        })),
      },
    },
  },
  layers: [
    {
      id: 'contour-labels',
      type: 'symbol',
      source: 'contour-labels',
      layout: {
        'symbol-placement': 'line-center',
        'text-field': ['get', 'text'],
        'text-font': LABEL_FONT,
        'text-size': 10,
        'text-padding': 20,
      },
      paint: {
        'text-color': '#5c3812',
        'text-halo-color': '#f8f8ea',
        'text-halo-width': 1.2,
      },
    },
  ],
});
