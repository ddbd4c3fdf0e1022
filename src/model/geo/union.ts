import type {Bounds} from '@/model/geo/types';

/** The box around some boxes, taken the short way over the antimeridian. */
export const unionOf = (boxes: Bounds[]): Bounds => {
  const {west, east, south, north} = boxes.reduce((all, box) => {
    const apart = (box.west + box.east - all.west - all.east) / 2;
    const turn = 360 * Math.round(apart / 360);
    return {
      west: Math.min(all.west, box.west - turn),
      east: Math.max(all.east, box.east - turn),
      south: Math.min(all.south, box.south),
      north: Math.max(all.north, box.north),
    };
  });
  if (east - west >= 360) return {west: -180, east: 180, south, north};
  const turn = west < -180 ? 360 : 0;
  return {west: west + turn, east: east + turn, south, north};
};
