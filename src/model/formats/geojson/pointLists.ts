import {badValue} from '@/model/formats/faults';
import {READINGS} from '@/model/formats/readings';
import type {LinePoint} from '@/model/formats/types';
import {parseMeasure, parseTime} from '@/model/formats/values';

const asNumber = (value: unknown) =>
  typeof value === 'number' ? value : parseMeasure(String(value).trim());

/** As seconds this is in the year 5138, and as milliseconds in 1973. */
const LEAST_EPOCH_MS = 1e11;

const asTime = (value: unknown) => {
  if (typeof value !== 'number') return parseTime(String(value).trim());
  if (value < 0 || value > Date.UTC(9999))
    throw badValue('transfer.errors.time', value);
  return Math.round(value < LEAST_EPOCH_MS ? value * 1000 : value);
};

/** The lists of `coordinateProperties`, with the field that each one fills. */
export const POINT_LISTS: Record<
  string,
  [keyof LinePoint, (value: unknown) => unknown]
> = {
  times: ['time', asTime],
  elevations: ['ele', asNumber],
  ...Object.fromEntries(READINGS.map(({list, key}) => [list, [key, asNumber]])),
  names: ['name', String],
  notes: ['note', String],
  symbols: ['symbol', String],
  icons: ['icon', String],
  bends: ['isShape', Boolean],
};
