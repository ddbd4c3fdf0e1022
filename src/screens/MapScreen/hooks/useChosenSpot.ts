import {useMemo, useRef, useState} from 'react';

import {useIsFocused} from '@react-navigation/native';

import type {MapHandle} from '@/components/map/types';
import {useSpotActions} from '@/hooks/useSpotActions';
import {useAppDispatch, useAppSelector} from '@/hooks/useStore';
import type {Viewport} from '@/model/scene/types';
import {cameraOn, centreClearOf} from '@/model/search/spotCamera';
import {spotScene} from '@/model/search/spotScene';
import type {Spot} from '@/model/search/types';
import {CARD_ROOM} from '@/screens/MapScreen/components/search/SpotCard';
import {changeMap} from '@/store/mapSlice';
import {colors} from '@/theme';

const NUDGE_MS = 200;

const isExtended = (spot?: Spot) =>
  spot?.type === 'own' && spot.item.kind !== 'point';

/** The spot whose card is open: its ring on the map, and the camera's moves to show it. */
export const useChosenSpot = (map: MapHandle | null) => {
  const dispatch = useAppDispatch();
  const {revealItem, showError} = useSpotActions();
  const isFollowing = useAppSelector(
    state => state.map.isFollowing && state.position.fix !== null,
  );
  const [spot, setSpot] = useState<Spot>();
  const viewport = useRef<Viewport>(undefined);

  // Setting off puts the card away.
  const targetId = useAppSelector(state => state.guidance.current?.targetId);
  const [lastTargetId, setLastTargetId] = useState(targetId);
  if (targetId !== lastTargetId) {
    setLastTargetId(targetId);
    setSpot(undefined);
  }
  // Another screen may rename or delete the item.
  if (!useIsFocused() && spot?.type === 'own') setSpot(undefined);

  const showFound = (found: Spot) => {
    setSpot(found);
    dispatch(changeMap({isFollowing: false}));
    if (found.type === 'own') revealItem(found.item.id).catch(showError);
    if (found.type === 'own' && found.item.bounds && isExtended(found)) {
      map?.frame(found.item.bounds, CARD_ROOM.height / 2);
    } else if (viewport.current) {
      const camera = cameraOn(found, viewport.current);
      const view = {...viewport.current, ...camera};
      const {lat, lon} = centreClearOf(CARD_ROOM, found, view) ?? camera;
      map?.moveTo({lat, lon, zoom: camera.zoom});
    }
  };

  const showTapped = (tapped: Spot) => {
    // A tap beside an open card only puts it away.
    if (spot && tapped.type === 'ground') return setSpot(undefined);
    setSpot(tapped);
    if (isFollowing || !viewport.current) return;
    const centre = centreClearOf(CARD_ROOM, tapped, viewport.current);
    if (centre) map?.moveTo(centre, NUDGE_MS);
  };

  return {
    spot,
    setSpot,
    showFound,
    showTapped,
    noteViewport: (settled: Viewport) => void (viewport.current = settled),
    scene: useMemo(
      () =>
        spot && !isExtended(spot) ? spotScene(spot, colors.primary) : undefined,
      [spot],
    ),
  };
};
