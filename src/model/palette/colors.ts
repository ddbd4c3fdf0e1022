import {channelsOf} from '@/model/pictures/skslColour';

export const COLOR_PATTERN = /^#[0-9a-f]{6}$/i;

/** The colour `share` of the way along evenly spaced colours. */
export const colorAlong = (colors: string[], share: number) => {
  const place = share * (colors.length - 1);
  const from = channelsOf(colors[Math.floor(place)]);
  const to = channelsOf(colors[Math.ceil(place)]);
  const digits = from.map((channel, n) =>
    Math.round(255 * (channel + (to[n] - channel) * (place % 1)))
      .toString(16)
      .padStart(2, '0'),
  );
  return `#${digits.join('')}`;
};
