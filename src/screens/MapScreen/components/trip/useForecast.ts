import {useMemo} from 'react';

import {usePace} from '@/hooks/useHikingTime';
import {useNow} from '@/hooks/useNow';
import {solarDayStart, sunsetTime} from '@/model/guidance/forecast';
import type {Guidance} from '@/model/trip/state';

const RENEW_MS = 5000;

/** The expected arrival beside today's sunset, once the walker's place is known. */
export const useForecast = ({progress, timeLeftMs}: Guidance) => {
  const pace = usePace();
  const now = useNow(RENEW_MS);
  // A tenth of a degree moves the sunset by well under a minute.
  const lat = progress && Math.round(progress.aim.lat * 10) / 10;
  const lon = progress && Math.round(progress.aim.lon * 10) / 10;
  const day = solarDayStart(lon ?? 0, now);
  const sunset = useMemo(
    () =>
      lat === null || lon === null ? undefined : sunsetTime({lat, lon}, day),
    [lat, lon, day],
  );
  const arrival = now + pace * timeLeftMs;
  return {now, arrival, sunset, isLate: arrival > (sunset ?? Infinity)};
};

export type Forecast = ReturnType<typeof useForecast>;
