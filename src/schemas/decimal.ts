import type {TFunction} from 'i18next';
import {string} from 'yup';

/**
 * A number as people type it: full-width, with a typographic minus, or with
 * thousands grouped. NaN for anything else.
 */
export const parseDecimal = (typed: string): number => {
  const text = typed
    .normalize('NFKC')
    .trim()
    .replace(/^[−ー‐–]/, '-');
  if (/^[-+]?[1-9]\d{0,2}(,\d{3})+(\.\d*)?$/.test(text)) {
    return Number(text.replace(/,/g, ''));
  }
  // Some regions' keypads offer only a decimal comma.
  return /^[-+]?(\d+[.,]?\d*|\.\d+)$/.test(text)
    ? Number(text.replace(',', '.'))
    : NaN;
};

/** For a text field; read its value with `parseDecimal`. */
export const decimalSchema = (t: TFunction, min: number, max: number) =>
  string().test(
    'range',
    t('common.number_between', {min, max}),
    (typed = '') => {
      const value = parseDecimal(typed);
      return value >= min && value <= max;
    },
  );
