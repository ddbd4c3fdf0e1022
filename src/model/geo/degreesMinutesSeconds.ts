import type {LatLon} from '@/model/geo/types';

const TENTHS_PER_DEGREE = 36_000;
const TENTHS_PER_MINUTE = 600;

const formatAngle = (degrees: number, sides: string) => {
  // Rounded once, so that 59.96″ carries into the minutes.
  const tenths = Math.round(Math.abs(degrees) * TENTHS_PER_DEGREE);
  const whole = Math.floor(tenths / TENTHS_PER_DEGREE);
  const minutes = String(Math.floor(tenths / TENTHS_PER_MINUTE) % 60);
  const seconds = ((tenths % TENTHS_PER_MINUTE) / 10).toFixed(1);
  const side = sides[degrees < 0 && tenths > 0 ? 1 : 0];
  return `${whole}°${minutes.padStart(2, '0')}′${seconds.padStart(4, '0')}″${side}`;
};

/** To about 3 m, as `35°37′30.7″N 139°14′37.0″E`. */
export const formatDegreesMinutesSeconds = ({lat, lon}: LatLon) =>
  `${formatAngle(lat, 'NS')} ${formatAngle(lon, 'EW')}`;
