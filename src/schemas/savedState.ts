import {array, boolean, mixed, number, object, string, type Schema} from 'yup';

import {TERRAIN_STYLES} from '@/model/relief/types';
import {LANGUAGES} from '@/translations/i18n';

const between = (least: number, most: number) =>
  number().required().min(least).max(most);
const text = () => string().defined();
const texts = () => array(text()).defined();
const oneOf = (values: readonly string[]) => mixed().required().oneOf(values);

/** For saved fields of which the default does not show what is valid. */
const RULES: Record<string, Record<string, Schema>> = {
  settings: {
    language: oneOf([...LANGUAGES, 'system']),
    units: oneOf(['metric', 'imperial']),
    offTrackThresholdM: number().required().positive(),
    pace: number().required().positive(),
  },
  layers: {
    terrainMapId: text().nullable(),
    overlays: array(
      object({id: text(), opacity: between(0, 100)}).required(),
    ).defined(),
  },
  map: {
    camera: object({
      lat: between(-90, 90),
      lon: between(-1e6, 1e6),
      zoom: between(-2, 30),
      bearing: between(-360, 360),
      pitch: between(0, 90),
    }).nullable(),
  },
  terrain: {
    style: oneOf(TERRAIN_STYLES),
    detail: between(0, 1),
    fittedRange: object({
      lowM: number().required(),
      highM: number().required(),
    }).nullable(),
    palette: object({
      id: text(),
      name: text(),
      isBanded: boolean().defined(),
      stops: array(
        object({
          eleM: number().required(),
          color: text().matches(/^#[\da-f]{6}$/i),
        }).required(),
      )
        .defined()
        .min(1),
    }).nullable(),
  },
  warnings: {
    backupFailingSince: number().defined().nullable(),
    damage: object({
      kept: number().required(),
      partlyKept: texts(),
      lost: texts(),
    }).nullable(),
  },
  faultLog: {
    entries: array(
      object({
        kind: oneOf(['error', 'gap', 'restart']),
        time: number().required(),
      }).required(),
    ).defined(),
  },
  backup: {
    ledger: object({userId: text(), revision: number().required()}).required(),
  },
  'unsavedPoints.page': {
    points: array(
      object({lat: between(-90, 90), lon: between(-180, 180)}).required(),
    ).defined(),
  },
};

/** Without a rule, a field has its default's type, and a list holds strings. */
export const isValidField = (
  name: string,
  field: string,
  value: unknown,
  fallback: unknown,
) => {
  const rule =
    RULES[name.replace(/\d+$/, 'page')]?.[field] ??
    (Array.isArray(fallback) ? texts() : undefined);
  if (rule) return rule.isValidSync(value, {strict: true});
  if (fallback === undefined || fallback === null) return true;
  return value !== null && typeof value === typeof fallback;
};
