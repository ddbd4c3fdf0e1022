import {inverse, toPoint} from 'mgrs';
import proj4 from 'proj4';

import {wrapDegrees} from '@/model/geo/sphere';
import type {LatLon} from '@/model/geo/types';

const BANDS = 'CDEFGHJKLMNPQRSTUVWX';
const MGRS =
  /^(\d{1,2}) ?([C-HJ-NP-X]) ?([A-HJ-NP-Z][A-HJ-NP-V]) ?(\d*) ?(\d*)$/;
const UTM =
  /^(?:UTM:? ?)?(?:ZONE )?(\d{1,2}) ?([C-HJ-NP-X]),? ?(?:E:? ?)?(0?\d{6}(?:\.\d+)?) ?M? ?E?(?:, ?| )(?:N:? ?)?(\d{1,7}(?:\.\d+)?) ?M? ?N?$/;
const EASTINGS_M = {least: 100_000, most: 900_000};

const isZone = (zone: string) => Number(zone) >= 1 && Number(zone) <= 60;

/** A mistyped letter or digit decodes to a place far outside the band named. */
const touchesBand = (band: string, south: number, north = south) => {
  const bandSouth = BANDS.indexOf(band) * 8 - 80;
  const bandNorth = bandSouth + (band === 'X' ? 12 : 8);
  return north >= bandSouth - 0.1 && south <= bandNorth + 0.1;
};

/** `54S UE 41234 43567`, in capitals. */
export const parseMgrs = (text: string): LatLon | undefined => {
  const [, zone, band, square, east, north] = MGRS.exec(text) ?? [];
  if (!isZone(zone) || (east + north).length > 10) return;
  if (north && north.length !== east.length) return;
  const reference = zone + band + square + east + north;
  try {
    const [, south, , top] = inverse(reference);
    if (!touchesBand(band, south, top)) return;
    const [lon, lat] = toPoint(reference);
    return {lat, lon};
  } catch {
    return;
  }
};

/**
 * `32T 680350 5242600`, in capitals. The letter is a band of latitude, as on
 * the app's grid. Where N or S cannot be the band, it is the hemisphere.
 */
export const parseUtm = (text: string): LatLon | undefined => {
  const [, zone, letter, east, north] = UTM.exec(text) ?? [];
  const metres = [Number(east), Number(north)];
  const {least, most} = EASTINGS_M;
  if (!isZone(zone) || metres[0] < least || metres[0] > most) return;
  const placeIn = (isSouth: boolean) => {
    const grid = `+proj=utm +datum=WGS84 +zone=${zone}${isSouth ? ' +south' : ''}`;
    const [lon, lat] = proj4(grid).inverse(metres);
    return {lat, lon: wrapDegrees(lon)};
  };
  const banded = placeIn(letter < 'N');
  if (touchesBand(letter, banded.lat)) return banded;
  if (letter !== 'N' && letter !== 'S') return;
  const place = placeIn(letter === 'S');
  return place.lat >= -80 && place.lat <= 84 ? place : undefined;
};
