import {useState} from 'react';

import type {MapPress} from '@/components/map/types';
import {placeName} from '@/components/search/describeSpot';
import {useTrailSnap} from '@/hooks/useRouting';
import {cellSizeM} from '@/model/geo/mercator';
import type {LatLon} from '@/model/geo/types';
import {
  addVertex,
  moveVertex,
  nearestVertex,
  type Draft,
  type VertexRef,
} from '@/model/records/draft';
import type {Viewport} from '@/model/scene/types';
import {signAt} from '@/model/search/tilePlaces';
import type {useDraft} from '@/screens/EditorScreen/hooks/useDraft';
import {HANDLE_LAYER_IDS} from '@/screens/EditorScreen/hooks/useDraftScene';

/** In screen points. */
const TRAIL_REACH = 24;

type Options = {
  isNew: boolean;
  followsTrails: boolean;
  viewport: Viewport | null;
};

/** What a tap on the editor's map does: select a dot, add one, or move one. */
export const usePlacing = (
  {draft, changeWhenReady, select}: ReturnType<typeof useDraft>,
  {isNew, followsTrails, viewport}: Options,
) => {
  const snap = useTrailSnap();
  // Any other edit or selection makes a new one, and so disarms Move.
  const [moving, setMoving] = useState<Draft['selected']>();
  const {selected, item} = draft;
  const willMove = !!selected && moving === selected;
  // A stray tap must not alter a saved item.
  const isArmed = isNew || item.kind === 'point' || !!selected;

  const put = ({lat, lon}: LatLon, name?: string) => {
    const edit = willMove ? moveVertex : addVertex;
    setMoving(undefined);
    const reachM =
      item.kind === 'route' && followsTrails && viewport && !name
        ? TRAIL_REACH * cellSizeM(lat, viewport.zoom + 1)
        : 0;
    changeWhenReady(async () => {
      const place = reachM ? await snap({lat, lon}, reachM) : {lat, lon};
      return old => edit(old, place, name);
    });
  };

  const press = (at: MapPress) => {
    const handles = at.features
      .filter(({layerId}) => HANDLE_LAYER_IDS.includes(layerId))
      .map(({properties}) => properties as VertexRef);
    const handle = nearestVertex(draft, handles, at);
    if (handle && !willMove && item.kind !== 'point') {
      const isSelected =
        handle.path === selected?.path && handle.index === selected.index;
      return select(isSelected && !isNew ? undefined : handle);
    }
    const sign =
      item.kind === 'route'
        ? signAt(
            at,
            at.features.filter(({place}) => place),
          )
        : undefined;
    if (isArmed) put(sign ?? at, sign && placeName(sign));
  };

  return {
    put,
    press,
    isArmed,
    willMove,
    toggleMove: () => setMoving(willMove ? undefined : selected),
  };
};
