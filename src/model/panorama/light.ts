import {channelsOf} from '@/model/pictures/skslColour';

/** Red, green and blue, from 0 to 1. */
type Colour = number[];

export type Light = Record<
  'zenith' | 'haze' | 'far' | 'middle' | 'near' | 'sea',
  Colour
>;

const light = (...hexes: string[]): Light => {
  const [zenith, haze, far, middle, near, sea] = hexes.map(channelsOf);
  return {zenith, haze, far, middle, near, sea};
};

const STOPS = [
  {
    sunDeg: -10,
    light: light(
      '#16244D',
      '#7F93C2',
      '#5A70A3',
      '#40587F',
      '#2F4A58',
      '#46609A',
    ),
  },
  {
    sunDeg: 1,
    light: light(
      '#6F92C8',
      '#FBD3A6',
      '#9C8FB0',
      '#53668A',
      '#3A5A50',
      '#8F93B0',
    ),
  },
  {
    sunDeg: 14,
    light: light(
      '#5C9FE0',
      '#E4F0F8',
      '#93B2D2',
      '#56879A',
      '#3A6B40',
      '#86B9DE',
    ),
  },
];

/** The colours of night, dusk and day, blended by the sun's height. */
export const lightAt = (sunDeg: number): Light => {
  const [from, to] = sunDeg < STOPS[1].sunDeg ? STOPS : STOPS.slice(1);
  const share = Math.max(
    0,
    Math.min(1, (sunDeg - from.sunDeg) / (to.sunDeg - from.sunDeg)),
  );
  const blended = {...from.light};
  for (const part of Object.keys(blended) as (keyof Light)[]) {
    blended[part] = from.light[part].map(
      (value, channel) => value + (to.light[part][channel] - value) * share,
    );
  }
  return blended;
};

export const cssColour = (colour: Colour) =>
  `rgb(${colour.map(value => Math.round(value * 255)).join(',')})`;
