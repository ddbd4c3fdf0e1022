export type Units = 'metric' | 'imperial';

export const METRES_PER_FOOT = 0.3048;
export const METRES_PER_MILE = 1609.344;

// Intl is slow on Hermes, and both languages group digits this way.
const grouped = (value: number, decimals = 0) => {
  const rounded = Number(value.toFixed(decimals));
  const [whole, fraction] = rounded.toFixed(decimals).split('.');
  const digits = whole.replace(/\B(?=(\d{3})+$)/g, ',');
  return fraction ? `${digits}.${fraction}` : digits;
};

export const formatHeight = (metres: number, units: Units, decimals = 0) =>
  units === 'metric'
    ? `${grouped(metres, decimals)} m`
    : `${grouped(metres / METRES_PER_FOOT, decimals)} ft`;

export const formatDistance = (metres: number, units: Units) => {
  const [length, name, from] =
    units === 'metric'
      ? [metres / 1000, 'km', 0.9995]
      : [metres / METRES_PER_MILE, 'mi', 0.1];
  if (length < from) return formatHeight(metres, units);
  return `${grouped(length, length < 10 ? 2 : 1)} ${name}`;
};

export const formatSpeed = (metresPerSecond: number, units: Units) =>
  units === 'metric'
    ? `${grouped(metresPerSecond * 3.6, 1)} km/h`
    : `${grouped((metresPerSecond * 3600) / METRES_PER_MILE, 1)} mph`;

/** As h:mm:ss. */
export const formatDuration = (milliseconds: number) => {
  const seconds = Math.max(0, Math.floor(milliseconds / 1000));
  const pad = (part: number) => String(Math.floor(part) % 60).padStart(2, '0');
  return `${Math.floor(seconds / 3600)}:${pad(seconds / 60)}:${pad(seconds)}`;
};

export const formatBytes = (bytes: number) => {
  if (bytes < 1e6) return `${grouped(bytes / 1e3)} kB`;
  if (bytes < 1e9) return `${grouped(bytes / 1e6, bytes < 1e8 ? 1 : 0)} MB`;
  return `${grouped(bytes / 1e9, 1)} GB`;
};
