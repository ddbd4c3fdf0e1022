/** What the elevation service tells of a place. `eleM` is NaN if it is unknown. */
export type Ground = {eleM: number; spacingM: number};

/** Laser surveys give a mesh of 5 m or less, and only they are worth a decimal. */
const FINE_SPACING_M = 6;

export const groundDecimals = ({spacingM}: Ground) =>
  spacingM <= FINE_SPACING_M ? 1 : 0;

/** No more exact than its mesh can tell. */
export const groundHeightOf = (ground?: Ground) =>
  ground && !Number.isNaN(ground.eleM)
    ? Number(ground.eleM.toFixed(groundDecimals(ground)))
    : undefined;

/** The first release stored the ground's height to the centimetre. */
export const isGroundHeight = (ele: number, ground?: Ground) =>
  !!ground &&
  (ele === groundHeightOf(ground) || Math.abs(ele - ground.eleM) <= 0.005);

/** A surveyed height keeps the centimetres that it came with. */
export const ownDecimals = (ele: number) =>
  Math.round(ele * 100) % 10 ? 2 : Math.round(ele * 10) % 10 ? 1 : 0;
