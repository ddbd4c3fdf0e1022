import {model} from 'geomagnetism';

import type {LatLon} from '@/model/geo/types';

/** Add this to a magnetic bearing to get the true one. East is positive. */
export const declinationDeg = ({lat, lon}: LatLon, time = Date.now()): number =>
  // Past the model's last year, its trend is still far better than no correction.
  model(new Date(time), {allowOutOfBoundsModel: true}).point([lat, lon]).decl;
