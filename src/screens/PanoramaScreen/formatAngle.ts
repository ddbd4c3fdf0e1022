import type {TFunction} from 'i18next';

/** To a tenth of a degree, with a true minus sign and no "-0.0". */
export const formatAngle = (degrees: number) =>
  `${Number(degrees.toFixed(1)).toFixed(1).replace('-', '−')}°`;

export const formatTilt = (t: TFunction, degrees: number) =>
  t(degrees < 0 ? 'tools.panorama.down' : 'tools.panorama.up', {
    angle: formatAngle(Math.abs(degrees)),
  });
