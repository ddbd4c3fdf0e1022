import type {Pixels} from '@/model/pictures/types';

/** The teardrop's image. `scale` is its pixels to a screen point. */
export const PIN = {name: 'pin', scale: 2};

// In screen points. The margin holds the halo.
const HEAD = 10;
const EYE = 3.5;
const STEM = 17;
const MARGIN = 3;

/** How far outside the teardrop a place is; the tip is the origin, and y is up. */
const distanceOutside = (x: number, y: number) => {
  const sin = HEAD / STEM;
  const cos = Math.sqrt(1 - sin * sin);
  const fromHead = Math.hypot(x, y - STEM);
  const alongSide = Math.abs(x) * sin + y * cos;
  const outline =
    alongSide < 0
      ? Math.hypot(x, y)
      : alongSide < STEM * cos
        ? Math.abs(x) * cos - y * sin
        : fromHead - HEAD;
  // The eye stays within the halo's reach, so that the halo fills it.
  return Math.max(outline, Math.min(1, EYE - fromHead));
};

/** A signed distance field, which the engines colour and ring for each point. */
export const pinImage = (): Pixels => {
  const width = 2 * (HEAD + MARGIN) * PIN.scale;
  const height = (HEAD + STEM + 2 * MARGIN) * PIN.scale;
  const rgba = new Uint8Array(width * height * 4);
  for (let at = 0; at < width * height; at++) {
    const x = ((at % width) + 0.5 - width / 2) / PIN.scale;
    const y = (height - Math.floor(at / width) - 0.5) / PIN.scale - MARGIN;
    // The engines put the edge at 3/4, and take 1/8 for a point.
    const level = 0.75 - distanceOutside(x, y) / 8;
    rgba[4 * at + 3] = 255 * Math.max(0, Math.min(1, level));
  }
  return {kind: 'pixels', width, height, rgba};
};
