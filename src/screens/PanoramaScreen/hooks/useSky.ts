import {useCallback, useMemo} from 'react';

import {startOfDay} from 'date-fns/startOfDay';

import {useAsync} from '@/hooks/useAsync';
import type {Job} from '@/model/async/pacer';
import type {LatLon} from '@/model/geo/types';
import {lightAt} from '@/model/panorama/light';
import {directionOf, moonAt, pathOf} from '@/model/panorama/sky';

export type Sky = ReturnType<typeof useSky>;

export const useSky = (place: LatLon, time: Date) => {
  const day = startOfDay(time).getTime();
  const {value: paths} = useAsync(
    useCallback(
      async ({signal}: Job) => ({
        sun: await pathOf('sun', place, new Date(day), {signal}),
        moon: await pathOf('moon', place, new Date(day), {signal}),
      }),
      [place, day],
    ),
  );
  return useMemo(() => {
    const sun = directionOf('sun', place, time);
    const moon = {...directionOf('moon', place, time), ...moonAt(time)};
    return {sun, moon, paths, light: lightAt(sun.angleDeg)};
  }, [place, time, paths]);
};
