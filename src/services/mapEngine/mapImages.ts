import {
  AlphaType,
  ColorType,
  FillType,
  PaintStyle,
  Skia,
  StrokeJoin,
  type SkCanvas,
} from '@shopify/react-native-skia';

import type {Pixels} from '@/model/pictures/types';
import {PIN, pinImage} from '@/model/scene/pinImage';
import {
  BADGE_PREFIX,
  ICON_SIDE,
  PLACE_ICON_NAMES,
  PLACE_ICONS,
  SIGN_HALO,
  SIGN_PREFIX,
  type PlaceIcon,
} from '@/model/trails/icons';

/** `scale` is its pixels to a screen point. */
export type MapImage = {
  name: string;
  pixels: Pixels;
  scale: number;
  isDistanceField: boolean;
};

const SCALE = 3;
const MARGIN = 2;
const SIDE_PX = (ICON_SIDE + 2 * MARGIN) * SCALE;
const MIDDLE = ICON_SIDE / 2;
const BADGE_RADIUS = MIDDLE + MARGIN - 0.5;
const BADGE_SHARE = 0.85;

const paintOf = (color: string) => {
  const paint = Skia.Paint();
  paint.setAntiAlias(true);
  paint.setColor(Skia.Color(color));
  return paint;
};

const drawIcon = (canvas: SkCanvas, icon: PlaceIcon, isBadge: boolean) => {
  const outline = Skia.Path.MakeFromSVGString(PLACE_ICONS[icon].path)!;
  const white = paintOf('#FFFFFF');
  if (isBadge) {
    canvas.drawCircle(MIDDLE, MIDDLE, BADGE_RADIUS, white);
    canvas.translate(MIDDLE * (1 - BADGE_SHARE), MIDDLE * (1 - BADGE_SHARE));
    canvas.scale(BADGE_SHARE, BADGE_SHARE);
  } else {
    canvas.drawPath(outline, white);
    white.setStyle(PaintStyle.Stroke);
    white.setStrokeJoin(StrokeJoin.Round);
    white.setStrokeWidth(2 * SIGN_HALO);
    canvas.drawPath(outline, white);
  }
  const holed = Skia.PathBuilder.MakeFromPath(outline).setFillType(
    FillType.EvenOdd,
  );
  canvas.drawPath(holed.build(), paintOf(PLACE_ICONS[icon].color));
};

const drawImages = (): MapImage[] => {
  // On the CPU: a browser has few GPU contexts to spare.
  const surface = Skia.Surface.Make(SIDE_PX, SIDE_PX)!;
  const canvas = surface.getCanvas();
  const size = {width: SIDE_PX, height: SIDE_PX};
  const imageOf = (prefix: string, icon: PlaceIcon): MapImage => {
    canvas.clear(Skia.Color('transparent'));
    canvas.save();
    canvas.scale(SCALE, SCALE);
    canvas.translate(MARGIN, MARGIN);
    drawIcon(canvas, icon, prefix === BADGE_PREFIX);
    canvas.restore();
    const snapshot = surface.makeImageSnapshot();
    const rgba = snapshot.readPixels(0, 0, {
      ...size,
      colorType: ColorType.RGBA_8888,
      alphaType: AlphaType.Unpremul,
    }) as Uint8Array;
    snapshot.dispose();
    return {
      name: prefix + icon,
      pixels: {kind: 'pixels', ...size, rgba},
      scale: SCALE,
      isDistanceField: false,
    };
  };
  const icons = [SIGN_PREFIX, BADGE_PREFIX].flatMap(prefix =>
    PLACE_ICON_NAMES.map(icon => imageOf(prefix, icon)),
  );
  surface.dispose();
  return [{...PIN, pixels: pinImage(), isDistanceField: true}, ...icons];
};

let images: MapImage[] | undefined;

/** Every icon that a scene may name. They are drawn here, so need no network. */
export const mapImages = () => (images ??= drawImages());
