import {useCallback, useMemo} from 'react';

import type {FilterSpecification} from '@maplibre/maplibre-gl-style-spec';

import {useAsync} from '@/hooks/useAsync';
import type {LatLon} from '@/model/geo/types';
import {linesOf} from '@/model/recording/lineFeatures';
import type {Draft} from '@/model/records/draft';
import {draftFeatures, type DraftPart} from '@/model/records/draftFeatures';
import {styleOf} from '@/model/records/itemStyle';
import {ROUND_LINE, sceneOfFeatures} from '@/model/scene/featureScene';
import type {SceneLayer, Viewport} from '@/model/scene/types';
import {colors} from '@/theme';

const source = 'draft';
export const HANDLE_LAYER_IDS = ['draft-handle'];

const only = (part: DraftPart): FilterSpecification => [
  '==',
  ['get', 'part'],
  part,
];

const line = (id: string, part: DraftPart, color: string, width: number) =>
  ({
    id,
    type: 'line',
    source,
    filter: only(part),
    layout: ROUND_LINE,
    paint: {'line-color': color, 'line-width': width},
  }) satisfies SceneLayer;

const dot = (part: DraftPart, fill: string, ring: string, radius: number) =>
  ({
    id: `draft-${part}`,
    type: 'circle',
    source,
    filter: only(part),
    paint: {
      'circle-color': fill,
      'circle-radius': radius,
      'circle-stroke-color': ring,
      'circle-stroke-width': 2.5,
    },
  }) satisfies SceneLayer;

const layersIn = (color: string): SceneLayer[] => [
  {
    id: 'draft-fill',
    type: 'fill',
    source,
    filter: only('fill'),
    paint: {'fill-color': color, 'fill-opacity': 0.2},
  },
  line('draft-split-casing', 'split', colors.surface, 6),
  line('draft-split', 'split', colors.navy, 3),
  // Underneath, so that a steep straight leg still shows its dashes.
  line('draft-steep', 'steep', colors.error, 11),
  line('draft-casing', 'line', colors.surface, 6),
  line('draft-line', 'line', color, 3),
  line('draft-straight-casing', 'straight', colors.surface, 6),
  {
    ...line('draft-straight', 'straight', color, 3),
    paint: {'line-color': color, 'line-width': 3, 'line-dasharray': [1, 2]},
  },
  dot('handle', colors.surface, color, 4.5),
  dot('selected', colors.warning, colors.surface, 8),
];

export const useDraftScene = (
  draft: Draft,
  viewport: Viewport | null,
  steep: LatLon[][],
) => {
  const {value: features} = useAsync(
    useCallback(
      async job => (viewport ? draftFeatures(draft, viewport, job) : []),
      [draft, viewport],
    ),
  );
  const {color} = styleOf(draft.item);
  return useMemo(() => {
    const marks = linesOf(steep).features.map(mark => ({
      ...mark,
      properties: {part: 'steep'},
    }));
    return sceneOfFeatures(
      source,
      [...(features ?? []), ...marks],
      layersIn(color),
    );
  }, [features, steep, color]);
};
