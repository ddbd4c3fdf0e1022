import type {LatLon} from '@/model/geo/types';
import type {Size} from '@/model/scene/camera';
import type {Camera} from '@/model/scene/types';
import {apartInView, offsetInView, placeInView} from '@/model/scene/viewOffset';

/** In screen points: room for a pin and its caption. */
const MARGIN = 32;

type View = Camera & Size;

export const isInView = (view: View, place: LatLon, margin = 0) => {
  const {right, up} = offsetInView(view, place);
  return (
    Math.abs(right) <= view.width / 2 - margin &&
    Math.abs(up) <= view.height / 2 - margin
  );
};

export const looksAlike = (a: Camera, b: Camera) =>
  Math.abs(a.zoom - b.zoom) < 1e-3 &&
  Math.abs(a.bearing - b.bearing) < 1e-3 &&
  apartInView(a, a, b) < 1;

/**
 * Where a map that has shrunk must look to show the pins that it showed before.
 * It zooms out only as far as it has to, and never in. Undefined if none is lost.
 */
export const cameraKeepingPins = (
  pins: readonly LatLon[],
  before: View,
  after: View,
): Camera | undefined => {
  const shown = pins.filter(pin => isInView(before, pin));
  if (after.height >= before.height) return undefined;
  if (shown.every(pin => isInView(after, pin, MARGIN / 2))) return undefined;
  const offsets = shown.map(pin => offsetInView(after, pin));
  const [across, along] = (['right', 'up'] as const).map(axis => {
    const values = offsets.map(offset => offset[axis]);
    const [least, most] = [Math.min(...values), Math.max(...values)];
    return {middle: (least + most) / 2, span: most - least};
  });
  const room = (side: number) => Math.max(side / 2, side - 2 * MARGIN);
  const scale = Math.min(
    1,
    room(after.width) / across.span,
    room(after.height) / along.span,
  );
  return {
    ...placeInView(after, {right: across.middle, up: along.middle}),
    zoom: after.zoom + Math.log2(scale),
    bearing: after.bearing,
    pitch: after.pitch,
  };
};
