import {badValue} from '@/model/formats/faults';

const DECIMAL = /^\s*[-+]?(\d+\.?\d*|\.\d+)(e[-+]?\d+)?\s*$/i;
const UNKNOWN = /^([-+]?(nan|inf|infinity)|null|none|undefined|n\/a|)$/i;
const TIME =
  /^(\d{4})[-/](\d\d?)[-/](\d\d?)(?:[T ](\d\d?):(\d\d)(?::(\d\d)(?:[.,](\d+))?)?)? ?(?:Z|UTC|GMT)?(?:([-+])(\d\d?):?(\d\d)?Z?)?$/i;
/** Garmin's programs write 1e25 for a height that they do not know. */
export const UNKNOWN_HEIGHT_M = 1e24;

export const parseNumber = (text: string) => {
  if (DECIMAL.test(text) && Number.isFinite(+text)) return +text;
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

/** A height, speed or accuracy, which programs leave unknown in many ways. */
export const parseMeasure = (text: string) => {
  if (DECIMAL.test(text)) {
    const value = Number(text);
    return Math.abs(value) < UNKNOWN_HEIGHT_M ? value : undefined;
  }
  if (UNKNOWN.test(text)) return undefined;
  throw badValue('transfer.errors.number', text);
};

/** Reads ISO 8601. A time with no zone is UTC, where `Date` would go local. */
export const parseTime = (text: string) => {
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
