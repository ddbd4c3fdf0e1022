import type {Profile} from '@/model/sight/profile';

/** Half the run of a wall, so that distances still only grow. */
const WALL_M = 0.001;

/** The outline of ground and roofs, with a corner at each wall. */
export const surfaceOf = ({alongM, groundM, roofs, transect}: Profile) => {
  const walls = roofs
    .flatMap(({fromM, toM}) => [fromM, toM])
    .flatMap(wallM => [wallM - WALL_M, wallM + WALL_M])
    .filter(atM => atM > 0 && atM < transect.lengthM)
    .sort((a, b) => a - b);
  const xs: number[] = [];
  const ys: number[] = [];
  let over: typeof roofs = [];
  let nextRoof = 0;
  const add = (atM: number, eleM: number) => {
    while (roofs[nextRoof]?.fromM <= atM) over.push(roofs[nextRoof++]);
    if (over.length > 0) over = over.filter(({toM}) => toM >= atM);
    for (const {topM} of over) eleM = Math.max(eleM, topM);
    xs.push(atM);
    ys.push(eleM);
  };
  let nextWall = 0;
  alongM.forEach((atM, at) => {
    while (walls[nextWall] < atM) {
      const wallM = walls[nextWall++];
      const share = (atM - wallM) / (atM - alongM[at - 1]);
      add(wallM, groundM[at] + (groundM[at - 1] - groundM[at]) * share);
    }
    add(atM, groundM[at]);
  });
  return {xs, ys};
};
