export const GDB_SIGNATURE = 'MsRcf\0';
export const VERSION_2 = 108;
export const VERSION_3 = 109;

export const DEGREES_PER_UNIT = 180 / 2 ** 31;

export const USER_CLASS = 0;
/** A waypoint that exists only for a route to refer to. */
export const HELPER_CLASS = 8;

export const DEFAULT_ICON = 18;
/** Icon numbers by the name that GPX gives them. */
export const ICONS = new Map([
  ['Restaurant', 11],
  ['Campground', 38],
  ['Restroom', 39],
  ['Drinking Water', 41],
  ['Parking Area', 45],
  ['Scenic Area', 48],
  ['Trail Head', 61],
  ['Church', 96],
  ['Summit', 106],
  ['Flag, Blue', 141],
  ['Ground Transportation', 229],
  ['Lodge', 240],
]);

/** GDB counts whole seconds from 1970, in 32 bits. */
export const gdbSeconds = (time?: number) =>
  time !== undefined && time >= 1000 && time < 2 ** 32 * 1000
    ? Math.floor(time / 1000)
    : undefined;
