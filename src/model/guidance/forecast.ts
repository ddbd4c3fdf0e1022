import {Body, Observer, SearchRiseSet} from 'astronomy-engine';

import type {LatLon} from '@/model/geo/types';
import type {Climb} from '@/model/recording/climb';

const HOUR_MS = 3_600_000;
const DAY_MS = 24 * HOUR_MS;
const LEVEL_M_PER_HOUR = 4000;
const UP_M_PER_HOUR = 300;
const DOWN_M_PER_HOUR = 500;

/**
 * The Alpine clubs' rule, without rests: of the time for the distance and the
 * time for the heights, the longer plus half the shorter. It is given as the
 * level walk that takes as long.
 */
export const levelEquivalentM = (
  distanceM: number,
  ascentM = 0,
  descentM = 0,
) => {
  const verticalM =
    LEVEL_M_PER_HOUR * (ascentM / UP_M_PER_HOUR + descentM / DOWN_M_PER_HOUR);
  return distanceM > verticalM
    ? distanceM + verticalM / 2
    : verticalM + distanceM / 2;
};

export const hikingTimeMs = (distanceM: number, climb?: Climb) =>
  (HOUR_MS * levelEquivalentM(distanceM, climb?.ascentM, climb?.descentM)) /
  LEVEL_M_PER_HOUR;

/** When the day that holds `time` began, by the sun at this longitude. */
export const solarDayStart = (lon: number, time: number) => {
  const aheadMs = (lon / 360) * DAY_MS;
  return Math.floor((time + aheadMs) / DAY_MS) * DAY_MS - aheadMs;
};

/** That day's, even if it has passed. There is none in polar day or night. */
export const sunsetTime = ({lat, lon}: LatLon, dayStart: number) =>
  SearchRiseSet(
    Body.Sun,
    new Observer(lat, lon, 0),
    -1,
    new Date(dayStart),
    1,
  )?.date.getTime();
