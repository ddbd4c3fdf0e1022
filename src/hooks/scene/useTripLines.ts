import {useMemo} from 'react';

import {useAppSelector} from '@/hooks/useStore';
import {usePlan, useWalkedLine} from '@/hooks/useTrip';
import {tripScene} from '@/model/guidance/tripScene';
import {linesOf} from '@/model/recording/lineFeatures';
import type {Scene} from '@/model/scene/types';
import type {AppState} from '@/store';

const aimOffPlan = ({guidance: {current}}: AppState) => {
  const phase = current?.progress?.phase;
  const isOffPlan = current?.isLine
    ? phase === 'approaching' || phase === 'offTrack'
    : phase === 'onCourse';
  return isOffPlan ? current?.progress?.aim : undefined;
};

/** The plan being followed and the live track. */
export const useTripLines = (): Scene => {
  const followed = usePlan();
  const walked = useWalkedLine();
  const aim = useAppSelector(aimOffPlan);
  const fix = useAppSelector(state => aimOffPlan(state) && state.position.fix);

  const plan = useMemo(
    () =>
      followed && {
        known: linesOf(followed.paths),
        gaps: linesOf(followed.gaps.map(({from, to}) => [from, to])),
      },
    [followed],
  );
  const beeline = useMemo(
    () => (fix && aim ? linesOf([[fix, aim]]) : undefined),
    [fix, aim],
  );
  return useMemo(
    () => tripScene({plan, beeline, walked}),
    [plan, beeline, walked],
  );
};
