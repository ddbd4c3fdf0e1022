import {forward, inverse, toPoint} from 'mgrs';

import {isOnEarth} from '@/model/geo/sphere';
import type {LatLon} from '@/model/geo/types';

export const formatLatLon = ({lat, lon}: LatLon) =>
  `${lat.toFixed(6)}, ${lon.toFixed(6)}`;

/** To the metre, as `54S UE 41234 43567`. The poles have no such reference. */
export const formatMgrs = ({lat, lon}: LatLon) =>
  lat < -80 || lat > 84
    ? undefined
    : forward([lon, lat]).replace(/(..)(\d{5})(\d{5})$/, ' $1 $2 $3');

const BANDS = 'CDEFGHJKLMNPQRSTUVWX';
const MGRS = /^(\d{1,2})([C-HJ-NP-X]) ?([A-HJ-NP-Z][A-HJ-NP-V]) ?(\d*) ?(\d*)$/;

const parseMgrs = (parts: string[]) => {
  const [, zone, band, square, east, north] = parts;
  const digits = east + north;
  if (Number(zone) < 1 || Number(zone) > 60 || digits.length > 10) return;
  if (north && north.length !== east.length) return;
  const reference = zone + band + square + digits;
  try {
    // A mistyped letter decodes to a place far outside the band that it names.
    const [, south, , top] = inverse(reference);
    const bandSouth = BANDS.indexOf(band) * 8 - 80;
    const bandNorth = bandSouth + (band === 'X' ? 12 : 8);
    if (top < bandSouth - 0.1 || south > bandNorth + 0.1) return;
    const [lon, lat] = toPoint(reference);
    return {lat, lon};
  } catch {
    return;
  }
};

const NUMBER = String.raw`(\d+(?:\.\d+)?)`;
const WHOLE = String.raw`(\d+)`;
/** Only the last of degrees, minutes and seconds may have a fraction. */
const ANGLES = [
  `${NUMBER} ?°?`,
  `${WHOLE}(?: ?[°:] ?| )${NUMBER} ?'?`,
  `${WHOLE}(?: ?[°:] ?| )${WHOLE}(?: ?[':] ?| )${NUMBER} ?"?`,
].map(angle => new RegExp(`^([NSEW]?) ?([-+]?)${angle} ?([NSEW]?)$`));

const SPELLINGS: [RegExp, string][] = [
  [/北緯/g, ' N'],
  [/南緯/g, ' S'],
  [/東経/g, ' E'],
  [/西経/g, ' W'],
  [/度/g, '°'],
  [/[分′’‘]/g, "'"],
  [/秒|[”“]|''/g, '"'],
  [/[−ー‐–]/g, '-'],
  [/[、;/]/g, ','],
  [/。/g, '.'],
  [/[\s()]+/g, ' '],
];

const parseAngle = (text: string) => {
  const parts = ANGLES.map(form => form.exec(text.trim())).find(Boolean);
  if (!parts) return;
  const [, before, sign, ...rest] = parts;
  const side = before + rest.pop();
  const [degrees, minutes = 0, seconds = 0] = rest.map(Number);
  if (side.length > 1 || (side && sign) || minutes >= 60 || seconds >= 60) {
    return;
  }
  const size = degrees + minutes / 60 + seconds / 3600;
  const isNegative = sign === '-' || side === 'S' || side === 'W';
  return {side, value: isNegative ? -size : size, figures: rest.length};
};

const parsePair = (first: string, second: string) => {
  const [a, b] = [parseAngle(first), parseAngle(second)];
  if (!a || !b || !a.side !== !b.side) return;
  const [lat, lon] = /[EW]/.test(a.side) ? [b, a] : [a, b];
  if (/[EW]/.test(lat.side) || /[NS]/.test(lon.side)) return;
  const place = {lat: lat.value, lon: lon.value};
  return isOnEarth(place)
    ? {place, isEven: a.figures === b.figures}
    : undefined;
};

const MAX_LENGTH = 100;

/**
 * Reads decimal degrees, degrees with minutes and seconds, or MGRS, in half or
 * full width. Latitude comes first unless letters say otherwise. Text that
 * could mean two places gives none.
 */
export const parseCoordinates = (typed: string): LatLon | undefined => {
  const text = SPELLINGS.reduce(
    (spelt, [from, to]) => spelt.replace(from, to),
    // Normalising would turn these look-alikes of the degree into letters.
    typed.replace(/[º˚]/g, '°').normalize('NFKC').toUpperCase(),
  ).trim();
  if (text.length > MAX_LENGTH) return;
  const reference = MGRS.exec(text);
  if (reference) return parseMgrs(reference);

  const halves = text.split(',');
  if (halves.length > 1) {
    return halves.length === 2
      ? parsePair(halves[0], halves[1])?.place
      : undefined;
  }
  const readings = [...text].flatMap((_, at) => {
    const isInNumber = /^[\d.]{2}$/.test(text.slice(at - 1, at + 1));
    const pair = parsePair(text.slice(0, at), text.slice(at));
    return pair && !isInNumber ? [pair] : [];
  });
  const isMarked = /[NSEW°]/.test(text);
  const places = readings
    .filter(reading => reading.isEven || isMarked)
    .map(reading => reading.place);
  return new Set(places.map(formatLatLon)).size === 1 ? places[0] : undefined;
};
