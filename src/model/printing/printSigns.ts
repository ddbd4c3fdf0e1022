import {Color} from '@maplibre/maplibre-gl-style-spec';

import type {Pen} from '@/model/printing/pen';
import type {PagePoint} from '@/model/printing/sheet';
import type {FeatureStyle} from '@/model/printing/styleValues';
import {
  ICON_SIDE,
  isPlaceIcon,
  PLACE_ICONS,
  SIGN_HALO,
  SIGN_PREFIX,
} from '@/model/trails/icons';

/** The trail map's sign that a symbol shows, if it shows one. */
export const signOf = (pen: Pen, style: FeatureStyle) => {
  const icon = `${style.value('icon-image')}`.replace(SIGN_PREFIX, '');
  if (!isPlaceIcon(icon)) return undefined;
  const {path, color} = PLACE_ICONS[icon];
  const scale = style.length('icon-size');
  const opacity = style.value<number>('icon-opacity');
  const radius = (scale * ICON_SIDE) / 2;
  const [red, green, blue] = Color.parse(color)!.rgb;
  return {
    radius,
    draw: ({x, y}: PagePoint) =>
      pen.stamp(
        path,
        {x: x - radius, y: y + radius},
        {
          scale,
          ink: [red, green, blue, opacity],
          halo: {ink: [1, 1, 1, opacity], width: 2 * SIGN_HALO},
        },
      ),
  };
};
