import type {TFunction} from 'i18next';
import {array, object, string} from 'yup';

import {COLOR_PATTERN} from '@/model/palette/colors';
import {MAX_PALETTE_STOPS} from '@/model/relief/ramps';
import type {Palette, PaletteStop} from '@/model/relief/types';
import {decimalSchema, parseDecimal} from '@/schemas/decimal';
import {nameSchema} from '@/schemas/name';

export const FEWEST_STOPS = 2;
const LOWEST_M = -11_000;
const HIGHEST_M = 9000;

export type StopFields = {height: string; color: string};
export type PaletteFields = {
  name: string;
  isBanded: boolean;
  stops: StopFields[];
};

const centimetresOf = (typed = '') => parseDecimal(typed) * 100;

const heightSchema = (t: TFunction, min = LOWEST_M) =>
  decimalSchema(t, min, HIGHEST_M).test(
    'centimetres',
    t('terrain.palette.too_fine'),
    typed => {
      const cm = centimetresOf(typed);
      return !(Math.abs(cm - Math.round(cm)) > 1e-6);
    },
  );

export const colorSchema = (t: TFunction) =>
  string()
    .required(t('common.required'))
    .matches(COLOR_PATTERN, t('terrain.palette.bad_color'));

export const paletteSchema = (t: TFunction) =>
  object({
    name: nameSchema(t),
    stops: array(
      object({
        height: heightSchema(t).test(
          'distinct',
          t('terrain.palette.repeated'),
          (typed, {from}) =>
            (from?.[1].value as PaletteFields).stops.filter(
              ({height}) => centimetresOf(height) === centimetresOf(typed),
            ).length < 2,
        ),
      }),
    ),
  });

export const evenStepsSchema = (t: TFunction) =>
  object({
    from: heightSchema(t),
    step: heightSchema(t, 0.01),
    count: decimalSchema(t, FEWEST_STOPS, MAX_PALETTE_STOPS),
  });

export const fieldsOfStops = (stops: PaletteStop[]): StopFields[] =>
  stops.map(({eleM, color}) => ({height: String(eleM), color}));

/** Ascending, without heights that are still being typed. */
export const stopsOfFields = (stops: StopFields[]): PaletteStop[] =>
  stops
    .map(({height, color}) => ({
      eleM: Math.round(centimetresOf(height)) / 100,
      color,
    }))
    .filter(({eleM}) => eleM >= LOWEST_M && eleM <= HIGHEST_M)
    .sort((a, b) => a.eleM - b.eleM);

export const paletteOfFields = (
  id: string,
  fields: PaletteFields,
): Palette => ({
  id,
  name: fields.name.trim(),
  isBanded: fields.isBanded,
  stops: stopsOfFields(fields.stops),
});
