/** Garmin's named colours. GDB numbers them in this order, from 1. */
export const GARMIN_COLOURS = Object.entries({
  Black: '#000000',
  DarkRed: '#8b0000',
  DarkGreen: '#006400',
  DarkYellow: '#8b8b00',
  DarkBlue: '#00008b',
  DarkMagenta: '#8b008b',
  DarkCyan: '#008b8b',
  LightGray: '#d3d3d3',
  DarkGray: '#a9a9a9',
  Red: '#ff0000',
  Green: '#00ff00',
  Yellow: '#ffff00',
  Blue: '#0000ff',
  Magenta: '#ff00ff',
  Cyan: '#00ffff',
  White: '#ffffff',
}).map(([name, hex]) => ({name, hex}));

const channel = (hex: string, at: number) =>
  parseInt(hex.slice(at, at + 2), 16);

/** The place in `GARMIN_COLOURS` of the one most like `#rrggbb`. */
export const nearestGarminColour = (colour: string) => {
  const gaps = GARMIN_COLOURS.map(({hex}) =>
    Math.hypot(...[1, 3, 5].map(at => channel(hex, at) - channel(colour, at))),
  );
  return gaps.indexOf(Math.min(...gaps));
};
