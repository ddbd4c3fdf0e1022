/** Buildings are asked for by tiles of this zoom, about 500 m a side. */
export const BUILDING_ZOOM = 16;

/** A place in tiles of `BUILDING_ZOOM`, from the world's north-west. */
export type Corner = {x: number; y: number};

export type Building = {
  /** The outline, then its courtyards; each is closed. */
  rings: Corner[][];
  box: {left: number; top: number; right: number; bottom: number};
  heightM: number;
  /** Where an overhanging part begins. */
  baseM: number;
};

/** The buildings that reach into one tile. */
export type BuildingTile = {
  buildings: Building[];
  credits: string[];
  /** Some are not stored, and their service could not be asked. */
  isUnknown: boolean;
};

/** What a result knows of buildings. */
export type BuildingBasis = {
  credits: string[];
  hasGaps: boolean;
  /** Set where only the buildings this near to the observer were read. */
  withinM?: number;
  /** Set where legs longer than this were read without their buildings. */
  skipsLegsOverM?: number;
};

export const buildingBasisOf = (read: BuildingTile[]): BuildingBasis => ({
  credits: [...new Set(read.flatMap(({credits}) => credits))],
  hasGaps: read.some(({isUnknown}) => isUnknown),
});

export const hasEveryBuilding = (basis: BuildingBasis) =>
  !basis.hasGaps && !basis.withinM && !basis.skipsLegsOverM;

/** The stretches of a straight line that lie inside, as shares of its length. */
export const stretchesInside = (
  {rings}: Building,
  from: Corner,
  to: Corner,
): [number, number][] => {
  const dx = to.x - from.x;
  const dy = to.y - from.y;
  const side = ({x, y}: Corner) => (x - from.x) * dy - (y - from.y) * dx;
  const along = ({x, y}: Corner) =>
    ((x - from.x) * dx + (y - from.y) * dy) / (dx * dx + dy * dy);
  const walls: number[] = [];
  for (const ring of rings) {
    let before = side(ring[0]);
    for (let at = 1; at < ring.length; at++) {
      const after = side(ring[at]);
      if (before > 0 !== after > 0) {
        const start = along(ring[at - 1]);
        const share = before / (before - after);
        walls.push(start + (along(ring[at]) - start) * share);
      }
      before = after;
    }
  }
  walls.sort((a, b) => a - b);
  const stretches: [number, number][] = [];
  for (let at = 1; at < walls.length; at += 2) {
    const enters = Math.max(0, walls[at - 1]);
    const leaves = Math.min(1, walls[at]);
    if (enters < leaves) stretches.push([enters, leaves]);
  }
  return stretches;
};
