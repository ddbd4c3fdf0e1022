import {useEffect, useRef} from 'react';

import type {MapHandle} from '@/components/map/types';
import {useLatest} from '@/hooks/useLatest';
import {useAppSelector} from '@/hooks/useStore';
import {contains} from '@/model/geo/bounds';
import {wrapDegrees} from '@/model/geo/sphere';
import {viewportOf} from '@/model/scene/camera';
import type {AppState} from '@/store';

const GLIDE_MS = 300;
const WALKING_ZOOM = 15;
/** Any closer, level ground fills the view and shows no relief. */
const ARRIVAL_ZOOM = 13;
const NORTH_WITHIN_DEG = 0.5;
const NEAR = {width: 600, height: 600};

const isFollowing = ({map, status}: AppState) =>
  map.isFollowing && status.isForeground;

/** The compass, or else the way that the walker moves. */
const headingOf = (state: AppState) => {
  const {headingDeg, courseDeg, simulation} = state.position;
  return isFollowing(state) && state.map.turnsWithHeading
    ? ((simulation ? null : headingDeg) ?? courseDeg)
    : null;
};

/** Moves the map with the position, and turns it with the heading when asked to. */
export const useFollowing = (map: MapHandle | null) => {
  const fix = useAppSelector(state =>
    isFollowing(state) ? state.position.fix : null,
  );
  const headingDeg = useAppSelector(headingOf);
  const turns = useAppSelector(state => state.map.turnsWithHeading);
  const latestCamera = useLatest(useAppSelector(state => state.map.camera));
  const trip = useAppSelector(
    ({guidance, recording}) =>
      guidance.current?.targetId ?? !!recording.current,
  );
  const zoomedFor = useRef(trip);
  // Held until the map has got there, since each fix cuts the last glide short.
  const returnsNorth = useRef(turns);

  useEffect(() => {
    const camera = latestCamera.current;
    if (!fix || !camera || !map) return;
    const isTurned = Math.abs(wrapDegrees(camera.bearing)) > NORTH_WITHIN_DEG;
    returnsNorth.current = turns || (returnsNorth.current && isTurned);
    const north = !turns && returnsNorth.current ? 0 : undefined;
    const to = {lat: fix.lat, lon: fix.lon, bearing: headingDeg ?? north};
    const isSettingOff = !!trip && trip !== zoomedFor.current;
    zoomedFor.current = trip;
    // A glide from afar would draw every tile on the way.
    if (isSettingOff || !contains(viewportOf(camera, NEAR).bounds, fix)) {
      const least = trip ? WALKING_ZOOM : ARRIVAL_ZOOM;
      map.moveTo({...to, zoom: Math.max(camera.zoom, least)});
    } else map.moveTo(to, GLIDE_MS);
  }, [map, fix, trip, headingDeg, turns, latestCamera]);
};
