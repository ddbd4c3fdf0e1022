/** To a tenth of a degree, with a true minus sign and no "-0.0". */
export const formatAngle = (degrees: number) =>
  `${Number(degrees.toFixed(1)).toFixed(1).replace('-', '−')}°`;
