import {Skia} from '@shopify/react-native-skia';
import {JsiSkSurface} from '@shopify/react-native-skia/lib/module/skia/web/JsiSkSurface';

import type {Drawing} from '@/model/pictures/types';
import {drawingHere} from '@/services/drawing/drawingHere';

/** The library's own surfaces hide their canvas, and so the loss of its context. */
const openGpu = () => {
  let canvas: OffscreenCanvas | undefined;
  const onCanvas = drawingHere(Skia, side => {
    canvas = new OffscreenCanvas(side, side);
    const context = CanvasKit.MakeWebGLContext(
      CanvasKit.GetWebGLContext(canvas as unknown as HTMLCanvasElement),
    );
    const surface = context && CanvasKit.MakeRenderTarget(context, side, side);
    return surface && new JsiSkSurface(CanvasKit, surface);
  });
  const isLost = () => !!canvas?.getContext('webgl2')?.isContextLost();
  return {...onCanvas, isLost};
};

let gpu = openGpu();

/** A lost context reads back stale memory, which would pass for heights. */
const onLiveGpu = async <Drawn>(draw: (on: Drawing) => Promise<Drawn>) => {
  if (gpu.isLost()) gpu = openGpu();
  const used = gpu;
  const drawn = await draw(used);
  if (used.isLost()) throw new Error('Cannot draw: the GPU was lost');
  return drawn;
};

export const drawing: Drawing = {
  toPixels: picture => onLiveGpu(on => on.toPixels(picture)),
  toFile: (picture, format) => onLiveGpu(on => on.toFile(picture, format)),
};
