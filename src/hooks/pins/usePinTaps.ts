import {useEffect, useRef, useState} from 'react';
import {Platform} from 'react-native';

import {useSnap} from '@/hooks/pins/useSnap';
import {useLatest} from '@/hooks/useLatest';
import type {LatLon} from '@/model/geo/types';
import {SNAP_REACH} from '@/model/pins/snap';
import type {Pin} from '@/model/pins/types';
import type {Camera} from '@/model/scene/types';
import {apartInView} from '@/model/scene/viewOffset';

/**
 * The browser's engine reports the first tap of a double tap, and waits this long
 * for the second. The phone's reports only taps that stayed single.
 */
const DOUBLE_TAP_MS = Platform.OS === 'web' ? 500 : 0;
/** In screen points, as the browser's engine has it. */
const DOUBLE_TAP_REACH = 30;

type Tap = {
  place: LatLon;
  zoom: number;
  /** Set once it can no longer turn out to be half of a double tap. */
  isSingle?: boolean;
  pin?: Pin;
};

/** Turns taps into snapped pins, in order. `waiting` are those not yet handed over. */
export const usePinTaps = (onPin: (pin: Pin) => void) => {
  const snap = useSnap();
  const latest = useLatest({onPin});
  const queue = useRef<Tap[]>([]);
  const [waiting, setWaiting] = useState<LatLon[]>([]);
  const keep = (taps: Tap[]) => {
    queue.current = taps;
    setWaiting(taps.map(({place}) => place));
  };
  useEffect(() => () => void (queue.current = []), []);

  const handOver = () => {
    const [first, ...rest] = queue.current;
    if (!first?.isSingle || !first.pin) return;
    keep(rest);
    latest.current.onPin(first.pin);
    handOver();
  };
  const dropUnsure = (isDouble: (tap: Tap) => boolean) => {
    const kept = queue.current.filter(tap => tap.isSingle || !isDouble(tap));
    if (kept.length === queue.current.length) return false;
    keep(kept);
    handOver();
    return true;
  };

  return {
    waiting,
    tap: (place: LatLon, camera: Camera) => {
      const isNear = (last: Tap) =>
        apartInView(camera, last.place, place) < DOUBLE_TAP_REACH;
      if (dropUnsure(isNear)) return;
      const tap: Tap = {place, zoom: camera.zoom};
      const note = (news: Partial<Tap>) => {
        Object.assign(tap, news);
        handOver();
      };
      keep([...queue.current, tap]);
      setTimeout(() => note({isSingle: true}), DOUBLE_TAP_MS);
      void snap(place, camera, SNAP_REACH.tap).then(pin => note({pin}));
    },
    noteDoubleTouch: () => void dropUnsure(tap => tap === queue.current.at(-1)),
    /** A second touch that is held and dragged zooms too. */
    noteMove: ({zoom}: Camera) =>
      void dropUnsure(tap => zoom > tap.zoom + 1e-6),
  };
};
