import {createPlan} from '@/model/guidance/plan';
import {createPlanGuide} from '@/model/guidance/planGuide';
import type {Guide, GuideMemory} from '@/model/guidance/types';
import type {Fix} from '@/model/recording/types';
import {at, fixesAlong, type Spot} from '@testing/walks';

/** Spots from a flat list of eastings and northings. */
export const through = (...metres: number[]) =>
  metres.flatMap((east, index): Spot[] =>
    index % 2 ? [] : [[east, metres[index + 1]]],
  );

export const STRAIGHT = through(0, 0, 0, 1000);
export const OUT_AND_BACK = through(0, 0, 0, 1000, 0, 0);
export const LOOP = through(0, 0, 0, 400, 400, 400, 400, 0, 0, 0);

export const planOf = (spots: Spot[]) =>
  createPlan(spots.map(spot => at(spot)));

export const walk = (guide: Guide, fixes: Fix[]) => {
  const steps = fixes.map(fix => guide.step(fix, 50));
  const events = steps.flatMap((step, fix) =>
    (step?.events ?? []).map(event => ({...event, fix})),
  );
  const alerts = events.filter(({type}) => type !== 'turn');
  return {
    events,
    alerts,
    said: alerts.map(({type}) => type),
    progress: steps.flatMap(step => step?.progress ?? []),
  };
};

export const follow = async (plan: Spot[], way: Spot[], memory?: GuideMemory) =>
  walk(createPlanGuide(await planOf(plan), memory), fixesAlong(way));
