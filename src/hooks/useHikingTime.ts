import {useAppSelector} from '@/hooks/useStore';
import {hikingTimeMs} from '@/model/guidance/forecast';
import type {LineProfile} from '@/model/recording/lineProfile';
import {formatDuration} from '@/model/units/format';

export const usePace = () => useAppSelector(state => state.settings.pace);

/** As h:mm, at the user's pace. Nothing where the climb is not known. */
export const useHikingTime = (profile?: LineProfile) => {
  const pace = usePace();
  if (!profile || profile.heights === 'missing') return undefined;
  const {stats} = profile;
  return formatDuration(pace * hikingTimeMs(stats.distanceM, stats)).slice(
    0,
    -3,
  );
};
