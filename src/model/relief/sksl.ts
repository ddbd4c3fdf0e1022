import type {Picture, ShadedPicture, ShaderInput} from '@/model/pictures/types';

// Loops are written out, since a software GPU runs them far slower.

export type Offset = [east: number, south: number];

/** The offsets of a square that reaches so far from its middle, row by row. */
export const squareOf = (reach: number) => {
  const line = Array.from({length: 2 * reach + 1}, (_, at) => at - reach);
  return line.flatMap(y => line.map((x): Offset => [x, y]));
};

/** The four offsets that quarter turns make of one. */
export const turnsOf = (x: number, y: number): Offset[] => [
  [x, y],
  [-y, x],
  [-x, -y],
  [y, -x],
];

export const sumOf = <T>(items: T[], term: (item: T) => string) =>
  `(${items.map(term).join(' + ')})`;

export const vectorOf = <T>(items: T[], part: (item: T) => string | number) =>
  `float4(${items.map(part).join(', ')})`;

/** The codes of four cells around `at`. */
export const codesOf = (cells: Offset[]) =>
  vectorOf(cells, ([x, y]) => `codeAt(at + float2(${x}, ${y}))`);

/** Four rises summed by their offsets: east, then south. */
export const momentsOf = (rises: string, cells: Offset[]) =>
  `float2(dot(${rises}, ${vectorOf(cells, ([x]) => x)}), dot(${rises}, ${vectorOf(cells, ([, y]) => y)}))`;

export const exactly = (picture: Picture): ShaderInput => ({
  picture,
  filter: 'nearest',
});

/** On a software GPU this costs as much as three or four exact reads. */
export const smoothly = (picture: Picture): ShaderInput => ({
  picture,
  filter: 'linear',
});

export const pass = (
  sksl: string,
  {width, height}: {width: number; height: number},
  uniforms: ShadedPicture['uniforms'],
  ...inputs: ShaderInput[]
): ShadedPicture => ({kind: 'shaded', width, height, sksl, uniforms, inputs});
