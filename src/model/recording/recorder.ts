import {forEachPaced} from '@/model/async/forEachPaced';
import {distanceM} from '@/model/geo/sphere';
import {createFixGate} from '@/model/recording/fixGate';
import {createOdometer} from '@/model/recording/trackStats';
import {isAccurate, type Fix} from '@/model/recording/types';
import type {TrackPoint} from '@/model/records/types';

const KEEP_MOVE_M = 3;
const KEEP_INTERVAL_MS = 10_000;
/** A first fix this far from the second was the receiver's memory of another place or day. */
const STRAY_START_M = 150;
const STRAY_START_MS = 600_000;

type KeptPoint = Fix & {segment: number};

/** Goes on from the points already `stored`, in a new segment. */
export const createRecorder = async (stored: readonly TrackPoint[] = []) => {
  const odometer = createOdometer();
  await forEachPaced(stored, odometer.add);
  const lastStored = stored[stored.length - 1] as TrackPoint | undefined;
  let gate = createFixGate(lastStored?.time);
  let segment = (lastStored?.segment ?? -1) + 1;
  let last: KeptPoint | undefined;
  let keptSinceBreak = 0;
  let latestTime = lastStored?.time;

  const keep = (fix: Fix): KeptPoint[] => {
    if (!isAccurate(fix)) return [];
    if (last) {
      const movedM = distanceM(last, fix);
      const waitedMs = fix.time - last.time;
      const wasClockSetBack = waitedMs < 0;
      if (
        wasClockSetBack ||
        (keptSinceBreak === 1 &&
          (movedM > STRAY_START_M || waitedMs > STRAY_START_MS))
      ) {
        segment++;
      } else if (movedM < KEEP_MOVE_M && waitedMs < KEEP_INTERVAL_MS) {
        return [];
      }
    }
    last = {...fix, segment};
    latestTime = fix.time;
    keptSinceBreak++;
    odometer.add(last);
    return [last];
  };

  return {
    /** Returns the points to store. */
    take: (batch: readonly Fix[], now: number): TrackPoint[] =>
      gate(batch, now).flatMap(keep),
    /** No line or time joins what came before to what comes next. */
    breakLine() {
      if (last) segment++;
      last = undefined;
      keptSinceBreak = 0;
      gate = createFixGate(latestTime);
    },
    stats: odometer.stats,
  };
};

export type Recorder = Awaited<ReturnType<typeof createRecorder>>;
