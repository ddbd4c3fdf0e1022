import {hasEveryBuilding} from '@/model/landmarks/buildings';
import {bulgeM} from '@/model/sight/curvature';
import {groundAlong, readProfileAt, type Profile} from '@/model/sight/profile';
import {METRES_PER_FOOT} from '@/model/units/format';

/** Heights are held in whole centimetres, so less than this blocks nothing. */
const GRAZE_M = 0.01;

/** The height that each end starts at. */
export const EYE_HEIGHT_M = {metric: 2, imperial: 6 * METRES_PER_FOOT};

/** Above the ground at each end. */
export type EndHeights = {fromM: number; toM: number};

export type Obstacle = {
  kind: 'ground' | 'building';
  alongM: number;
  eleM: number;
  /** How far it reaches above the sight line. */
  excessM: number;
  /** Set where the obstacle is the roof over one of the line's own ends. */
  end?: 'from' | 'to';
};

export type Sight =
  /** `clearOfGround`: some buildings on the line were not read. */
  | {verdict: 'visible' | 'clearOfGround' | 'unknown'}
  | {verdict: 'blocked'; obstacle: Obstacle};

/** The sight line's height above sea level, which sags by the earth's bulge. */
export const sightLineOf = ({transect, groundM}: Profile, ends: EndHeights) => {
  const startM = groundM[0] + ends.fromM;
  const gradient =
    (groundM[groundM.length - 1] + ends.toM - startM) / transect.lengthM;
  return (alongM: number) =>
    startM + gradient * alongM - bulgeM(alongM, transect.lengthM - alongM);
};

/**
 * Known ground can block a line that also crosses unknown ground, but such a
 * line is never called visible. The obstacle is a roof over either end, or else
 * the one that intrudes most.
 */
export const judgeSight = (profile: Profile, ends: EndHeights): Sight => {
  const lineM = sightLineOf(profile, ends);
  const ownEnds = [
    ['from', 0],
    ['to', profile.transect.lengthM],
  ] as const;
  for (const [end, alongM] of ownEnds) {
    const {roofM: eleM = NaN} = readProfileAt(profile, alongM);
    const excessM = eleM - lineM(alongM);
    if (excessM > GRAZE_M) {
      const obstacle = {kind: 'building', alongM, eleM, excessM, end} as const;
      return {verdict: 'blocked', obstacle};
    }
  }

  let obstacle: Obstacle | undefined;
  const consider = (kind: Obstacle['kind'], alongM: number, eleM: number) => {
    const excessM = eleM - lineM(alongM);
    if (excessM > (obstacle?.excessM ?? GRAZE_M)) {
      obstacle = {kind, alongM, eleM, excessM};
    }
  };
  profile.groundM.forEach((eleM, at) =>
    consider('ground', profile.alongM[at], eleM),
  );
  for (const {fromM, toM, topM} of profile.roofs) {
    for (const wallM of [fromM, toM]) {
      // A hut on a hill that blocks the line is not the reason.
      const footM = groundAlong(profile.alongM, profile.groundM, wallM);
      if (footM - lineM(wallM) > GRAZE_M) consider('ground', wallM, footM);
      else consider('building', wallM, topM);
    }
  }
  if (obstacle) return {verdict: 'blocked', obstacle};
  if (profile.basis.hasGaps) return {verdict: 'unknown'};
  return {
    verdict: hasEveryBuilding(profile.buildings) ? 'visible' : 'clearOfGround',
  };
};
