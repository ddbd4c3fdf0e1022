import {hasLine} from '@/model/guidance/plan';
import {newItemBase} from '@/model/records/newItem';
import type {Item, Point, Route, Shape, Track} from '@/model/records/types';
import {withoutDeadEnds} from '@/model/trip/deadEnds';
import type {TripRecording} from '@/model/trip/recording';
import type {Guidance} from '@/model/trip/state';
import type {NavigationRequest, TripPorts} from '@/model/trip/types';

export type Target = Point | Route | Track | Shape;

/** What guidance follows for this item, if it can be followed. */
const targetOf = (item: Item | undefined): Target | undefined =>
  item?.kind === 'folder' || (item?.kind === 'shape' && !hasLine(item))
    ? undefined
    : item;

export const goalOf = (request: NavigationRequest): Guidance['goal'] =>
  request.place ? 'place' : request.backFromCount ? 'start' : 'record';

const createGoalFinder =
  ({records, words}: TripPorts, recording: TripRecording) =>
  async (request: NavigationRequest): Promise<Target | undefined> => {
    const {targetId, place, backFromCount} = request;
    if (place) {
      return {...newItemBase(targetId, place.name, 0), ...place, kind: 'point'};
    }
    if (!backFromCount) return targetOf(await records.get(targetId));
    // The open track may have points that a full disk has not taken.
    const walked = (await recording.pointsOf(targetId)) ?? [];
    if (walked.length === 0) return undefined;
    return {
      ...newItemBase(targetId, words.wayBackName(), 0),
      kind: 'track',
      state: 'done',
      points: await withoutDeadEnds(walked.slice(0, backFromCount)),
    };
  };

/** Gives a way to find what a request leads to, which is nothing once its record is gone. */
export const createTargetFinder = (
  ports: TripPorts,
  recording: TripRecording,
) => {
  const findGoal = createGoalFinder(ports, recording);
  return async (request: NavigationRequest): Promise<Target | undefined> => {
    const goal = await findGoal(request);
    const from = request.trailFrom;
    if (!from || goal?.kind !== 'point') return goal;
    const {id, name, lat, lon} = goal;
    const leg = await ports.router.findLeg(from, goal);
    // After a restart the trails may be gone, and the straight line still guides.
    if (leg.kind !== 'trail') return goal;
    const points = [from, ...leg.bends, {lat, lon}];
    return {...newItemBase(id, name, 0), kind: 'route', points};
  };
};
