import {bearingDeg, distanceM} from '@/model/geo/sphere';
import type {LatLon} from '@/model/geo/types';
import {ARRIVAL_M, SET_OFF_M, type Guide} from '@/model/guidance/types';
import {isAccurate, isNullIsland} from '@/model/recording/types';

export const createPointGuide = (target: LatLon): Guide => {
  let hasArrived = false;
  return {
    step(fix) {
      if (isNullIsland(fix)) return undefined;
      const remainingM = distanceM(fix, target);
      if (remainingM - fix.accuracyM > SET_OFF_M) hasArrived = false;
      const arrives = !hasArrived && isAccurate(fix) && remainingM <= ARRIVAL_M;
      hasArrived ||= arrives;
      return {
        progress: {
          phase: hasArrived ? 'arrived' : 'onCourse',
          remainingM,
          alongM: 0,
          offM: 0,
          aim: {lat: target.lat, lon: target.lon},
          bearingDeg: bearingDeg(fix, target),
        },
        events: arrives ? [{type: 'arrived'}] : [],
      };
    },
    memory: () => ({alongM: 0, hasJoined: true, hasSetOff: true}),
  };
};
