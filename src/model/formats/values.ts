import {badValue} from '@/model/formats/faults';
import {wrapDegrees} from '@/model/geo/sphere';

const DECIMAL = /^\s*[-+]?(\d+\.?\d*|\.\d+)(e[-+]?\d+)?\s*$/i;
const UNKNOWN = /^([-+]?(nan|inf|infinity)|null|none|undefined|n\/a|)$/i;
const TIME =
  /^(\d{4})[-/](\d\d?)[-/](\d\d?)(?:[T ](\d\d?):(\d\d)(?::(\d\d)(?:[.,](\d+))?)?)? ?(?:Z|UTC|GMT)?(?:([-+])(\d\d?):?(\d\d)?Z?)?$/i;
/** Garmin's programs write 1e25 for a height that they do not know. */
export const UNKNOWN_HEIGHT_M = 1e24;

// Patterns are slow on Hermes. Only decimal notation gives a fraction, so a
// number that has one needs no further check.
export const parseNumber = (text: string) => {
  const value = +text;
  if (value % 1) return value;
  if (DECIMAL.test(text) && Number.isFinite(value)) return value;
  throw badValue('transfer.errors.number', text);
};

export const checkLatitude = (degrees: number) => {
  if (Math.abs(degrees) <= 90) return degrees;
  throw badValue('transfer.errors.latitude', degrees);
};

export const checkLongitude = (degrees: number) => {
  if (Math.abs(degrees) <= 180) return degrees;
  throw badValue('transfer.errors.longitude', degrees);
};

/** Programs count on past the antimeridian, or from 0 to 360. */
export const wrapLongitude = (degrees: number) =>
  Math.abs(degrees) > 180 && Math.abs(degrees) <= 360
    ? +wrapDegrees(degrees).toFixed(12)
    : checkLongitude(degrees);

/** A height, speed or accuracy, which programs leave unknown in many ways. */
export const parseMeasure = (text: string) => {
  const value = +text;
  if (value % 1 || DECIMAL.test(text)) {
    return Math.abs(value) < UNKNOWN_HEIGHT_M ? value : undefined;
  }
  if (UNKNOWN.test(text)) return undefined;
  throw badValue('transfer.errors.number', text);
};

/** The usual form, on a day that every month has, which `Date` reads quickly. */
const isPlainTime = (text: string) =>
  text[10] === 'T' &&
  (text[0] === '1' || text[0] === '2') &&
  (text[text.length - 1] === 'Z' || text[text.length - 6] === '+') &&
  (text[8] < '2' || (text[8] === '2' && text[9] < '9'));

/** Reads ISO 8601. A time with no zone is UTC, where `Date` would go local. */
export const parseTime = (text: string) => {
  const plain = isPlainTime(text) && Date.parse(text);
  if (plain) return plain;
  const parts = TIME.exec(text);
  if (!parts) {
    if (UNKNOWN.test(text)) return undefined;
    throw badValue('transfer.errors.time', text);
  }
  const year = +parts[1];
  const month = +parts[2] - 1;
  const day = +parts[3];
  // .NET and some loggers write their least date for "no time".
  if (year <= 1) return undefined;
  const hours = +(parts[4] ?? 0);
  const minutes = +(parts[5] ?? 0);
  const seconds = +(parts[6] ?? 0);
  const midnight = Date.UTC(year, month, day);
  const isDay =
    year >= 100 &&
    month >= 0 &&
    month < 12 &&
    day > 0 &&
    (day <= 28 || midnight < Date.UTC(year, month + 1));
  if (!isDay || hours > 24 || minutes > 59 || seconds > 60) {
    throw badValue('transfer.errors.time', text);
  }
  const zoneMinutes = parts[8]
    ? (parts[8] === '-' ? -1 : 1) * (+parts[9] * 60 + +(parts[10] ?? 0))
    : 0;
  return (
    midnight +
    ((hours * 60 + minutes - zoneMinutes) * 60 + seconds) * 1000 +
    (parts[7] ? +parts[7].slice(0, 3).padEnd(3, '0') : 0)
  );
};

export const formatTime = (time: number) =>
  new Date(time).toISOString().replace('.000', '');
