import type {TFunction} from 'i18next';
import {string} from 'yup';

import {parseCoordinates} from '@/model/geo/coordinates';

/** For a text field; read its value with `parseCoordinates`. */
export const coordinatesSchema = (t: TFunction) =>
  string().test(
    'place',
    t('records.coordinates.invalid'),
    (typed = '') => parseCoordinates(typed) !== undefined,
  );
