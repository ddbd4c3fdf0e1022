import {BlendMode, Skia, type SkImage} from '@shopify/react-native-skia';
import {JsiSkSurface} from '@shopify/react-native-skia/lib/module/skia/web/JsiSkSurface';
import type {Surface} from 'canvaskit-wasm';

import {createRenderer} from '@/services/drawing/createRenderer';

/** The library's own surfaces hide their canvas, and so the loss of its context. */
const openGpu = () => {
  const canvas = new OffscreenCanvas(1, 1);
  const context = CanvasKit.MakeWebGLContext(
    CanvasKit.GetWebGLContext(canvas as unknown as HTMLCanvasElement, {
      depth: 0,
      stencil: 0,
    }),
  );
  const wrap = (surface: Surface | null) =>
    surface && new JsiSkSurface(CanvasKit, surface);
  const renderer = createRenderer(Skia, side =>
    wrap(context && CanvasKit.MakeRenderTarget(context, side, side)),
  );

  const replace = Skia.Paint();
  replace.setBlendMode(BlendMode.Src);
  let screen: JsiSkSurface | null = null;
  const bitmapOf = (image: SkImage) => {
    const [width, height] = [image.width(), image.height()];
    if (screen?.width() !== width || screen.height() !== height) {
      screen?.dispose();
      Object.assign(canvas, {width, height});
      const {SRGB} = CanvasKit.ColorSpace;
      screen = wrap(
        context &&
          CanvasKit.MakeOnScreenGLSurface(context, width, height, SRGB, 0, 0),
      );
    }
    screen?.getCanvas().drawImage(image, 0, 0, replace);
    screen?.flush();
    return screen && canvas.transferToImageBitmap();
  };

  const isLost = () => !!canvas.getContext('webgl2')?.isContextLost();
  return {...renderer, bitmapOf, isLost};
};

export type Gpu = ReturnType<typeof openGpu>;
let gpu: Gpu | undefined;

/** A lost context reads back stale memory, which would pass for heights. */
export const onLiveGpu = async <Drawn>(draw: (on: Gpu) => Drawn) => {
  if (!gpu || gpu.isLost()) gpu = openGpu();
  const drawn = draw(gpu);
  if (gpu.isLost()) throw new Error('Cannot draw: the GPU was lost');
  return drawn;
};
