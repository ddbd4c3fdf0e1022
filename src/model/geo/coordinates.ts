import {forward} from 'mgrs';

import {parseMgrs, parseUtm} from '@/model/geo/gridReferences';
import {placeOfLink} from '@/model/geo/placeLinks';
import {isOnEarth} from '@/model/geo/sphere';
import type {LatLon} from '@/model/geo/types';

export const formatLatLon = ({lat, lon}: LatLon) =>
  `${lat.toFixed(6)}, ${lon.toFixed(6)}`;

/** To the metre, as `54S UE 41234 43567`. The poles have no such reference. */
export const formatMgrs = ({lat, lon}: LatLon) =>
  lat < -80 || lat > 84
    ? undefined
    : forward([lon, lat]).replace(/(..)(\d{5})(\d{5})$/, ' $1 $2 $3');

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

const respelt = (text: string) =>
  SPELLINGS.reduce((spelt, [from, to]) => spelt.replace(from, to), text).trim();

const readingsOf = (text: string): LatLon[] => {
  const halves = text.split(',');
  if (halves.length > 1) {
    const pair = halves.length === 2 && parsePair(halves[0], halves[1]);
    return pair ? [pair.place] : [];
  }
  const isMarked = /[NSEW°]/.test(text);
  return [...text].flatMap((_, at) => {
    const isInNumber = /^[\d.]{2}$/.test(text.slice(at - 1, at + 1));
    const pair = parsePair(text.slice(0, at), text.slice(at));
    return pair && !isInNumber && (pair.isEven || isMarked) ? [pair.place] : [];
  });
};

/** Of two commas among three numbers, either could be the decimal mark. */
const THREE_NUMBERS = /(^|[^\d,])\d+,\d+,\d+($|[^\d,])/;

/** A comma between digits may be a decimal mark, unless a point already is. */
const withDecimalPoints = (text: string) =>
  text.includes('.') || THREE_NUMBERS.test(text)
    ? text
    : text.replace(/(\d+),(\d+)/g, '$1.$2');

/**
 * Reads decimal degrees, degrees with minutes and seconds, MGRS, UTM or a map
 * link, in half or full width, with decimal points or commas. Latitude comes
 * first unless letters say otherwise. Text that could mean two places gives none.
 */
export const parseCoordinates = (typed: string): LatLon | undefined => {
  const linked = placeOfLink(typed);
  if (linked || typed.trim().length > MAX_LENGTH) return linked;
  // Normalising would turn these look-alikes of the degree into letters.
  const text = typed.replace(/[º˚]/g, '°').normalize('NFKC').toUpperCase();
  const [plain, decimal] = [text, withDecimalPoints(text)].map(respelt);
  const onGrid = parseMgrs(plain) ?? parseUtm(plain) ?? parseUtm(decimal);
  if (onGrid) return onGrid;
  const places = [plain, decimal].flatMap(readingsOf);
  return new Set(places.map(formatLatLon)).size === 1 ? places[0] : undefined;
};
