import type {FeatureCollection} from 'geojson';

import type {LinePiece} from '@/model/recording/liveLine';
import {LABEL_FONT, type Scene, type SceneLayer} from '@/model/scene/types';

const PLAN_COLOR = '#0B5FD0';
const WALKED_COLOR = '#D32F2F';
const WHITE = '#FFFFFF';

const line = (
  id: string,
  source: string,
  color: string,
  width: number,
  dashes?: number[],
): SceneLayer => ({
  id,
  source,
  type: 'line',
  layout: {'line-cap': 'round', 'line-join': 'round'},
  paint: {
    'line-color': color,
    'line-width': width,
    ...(dashes && {'line-dasharray': dashes}),
  },
});

const PLAN_LAYERS: SceneLayer[] = [
  line('plan-gaps', 'plan-gaps', PLAN_COLOR, 4, [0.1, 2.5]),
  line('plan-edge', 'plan', WHITE, 12),
  line('plan-line', 'plan', PLAN_COLOR, 9),
  {
    id: 'plan-arrows',
    source: 'plan',
    type: 'symbol',
    layout: {
      'symbol-placement': 'line',
      'symbol-spacing': 48,
      'text-field': '»',
      'text-font': LABEL_FONT,
      'text-size': 18,
      'text-offset': [0, -0.12],
      'text-keep-upright': false,
      'text-allow-overlap': true,
      'text-ignore-placement': true,
    },
    paint: {'text-color': WHITE},
  },
];

const BEELINE_LAYERS = [
  line('beeline-edge', 'beeline', WHITE, 5),
  line('beeline-line', 'beeline', PLAN_COLOR, 3, [1, 2]),
];

type Parts = {
  plan?: {known: FeatureCollection; gaps: FeatureCollection};
  /** Straight from the walker to the target, or back to the plan. */
  beeline?: FeatureCollection;
  walked: LinePiece[];
};

export const tripScene = ({plan, beeline, walked}: Parts): Scene => {
  const pieces = walked.map(({id, data}) => ({id: `walked-${id}`, data}));
  return {
    sources: Object.fromEntries(
      [
        {id: 'plan', data: plan?.known},
        {id: 'plan-gaps', data: plan?.gaps},
        {id: 'beeline', data: beeline},
        ...pieces,
      ].flatMap(({id, data}) => (data ? [[id, {type: 'geojson', data}]] : [])),
    ),
    layers: [
      ...(plan ? PLAN_LAYERS : []),
      ...pieces.map(({id}) => line(`${id}-edge`, id, WHITE, 5.5)),
      ...pieces.map(({id}) => line(`${id}-line`, id, WALKED_COLOR, 3.5)),
      ...(beeline ? BEELINE_LAYERS : []),
    ],
  };
};
