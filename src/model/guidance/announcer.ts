import type {Waypoint} from '@/model/guidance/cues';
import type {Plan} from '@/model/guidance/plan';
import type {GuidanceEvent} from '@/model/guidance/types';
import {firstBeyond} from '@/model/recording/firstBeyond';

/** A cue comes this long before its place, within these distances. */
const NOTICE_S = 20;
const LEAST_NOTICE_M = 35;
const MOST_NOTICE_M = 400;
/** A walker who is this much further back again hears the cue afresh. */
const WALKED_BACK_M = 150;

/** Gives each cue once, however close to the last, until the walker goes back behind it. */
const createCueQueue = <Cue extends Pick<Waypoint, 'alongM'>>(cues: Cue[]) => {
  let said = -1;
  let saidAtM = -Infinity;
  return (alongM: number, aheadM: number, most: number): Cue[] => {
    if (alongM < saidAtM - WALKED_BACK_M) said = -1;
    const next = firstBeyond<'alongM'>(cues, 'alongM', alongM + 1);
    const due: Cue[] = [];
    for (
      let index = Math.max(next, said + 1);
      index < next + most && cues[index]?.alongM <= alongM + aheadM;
      index++
    ) {
      due.push(cues[index]);
      said = index;
      saidAtM = alongM;
    }
    return due;
  };
};

/** Announces turns and places in time for the walker's, or the skier's, speed. */
export const createAnnouncer = ({turns, waypoints}: Plan) => {
  const dueTurns = createCueQueue(turns);
  const duePlaces = createCueQueue(waypoints);
  return (alongM: number, speedMs: number, events: GuidanceEvent[]) => {
    const aheadM = Math.min(
      Math.max(speedMs * NOTICE_S, LEAST_NOTICE_M),
      MOST_NOTICE_M,
    );
    for (const place of duePlaces(alongM, aheadM, Infinity)) {
      const distanceM = place.alongM - alongM;
      events.push({type: 'waypoint', name: place.name, distanceM});
    }
    // Two turns at once would be heard as the wrong one.
    for (const {side, ...turn} of dueTurns(alongM, aheadM, 1)) {
      events.push({type: 'turn', side, distanceM: turn.alongM - alongM});
    }
  };
};
