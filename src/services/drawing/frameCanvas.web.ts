import type {SkPicture} from '@shopify/react-native-skia';
import {JsiSkSurface} from '@shopify/react-native-skia/lib/module/skia/web/JsiSkSurface';

/** A canvas that fills `holder` and draws frames on the GPU. `close` frees all of it. */
export const openFrameCanvas = (holder: HTMLElement, onLost: () => void) => {
  const canvas = document.createElement('canvas');
  canvas.style.cssText = 'display: block; width: 100%; height: 100%';
  holder.append(canvas);
  canvas.addEventListener('webglcontextlost', onLost);
  const handle = CanvasKit.GetWebGLContext(canvas, {depth: 0, stencil: 0});
  const context = handle ? CanvasKit.MakeWebGLContext(handle) : null;
  let surface: JsiSkSurface | null = null;

  const resize = (width: number, height: number) => {
    surface?.dispose();
    Object.assign(canvas, {width, height});
    const {SRGB} = CanvasKit.ColorSpace;
    const made =
      context &&
      CanvasKit.MakeOnScreenGLSurface(context, width, height, SRGB, 0, 0);
    surface = made && new JsiSkSurface(CanvasKit, made);
  };

  return {
    draw: (frame: SkPicture) => {
      const width = Math.round(holder.clientWidth * devicePixelRatio);
      const height = Math.round(holder.clientHeight * devicePixelRatio);
      if (width * height === 0) return;
      if (surface?.width() !== width || surface.height() !== height) {
        resize(width, height);
      }
      if (!surface) return;
      const target = surface.getCanvas();
      target.clear(Float32Array.of(0, 0, 0, 0));
      target.save();
      target.scale(devicePixelRatio, devicePixelRatio);
      target.drawPicture(frame);
      target.restore();
      surface.flush();
    },
    close: () => {
      canvas.removeEventListener('webglcontextlost', onLost);
      surface?.dispose();
      context?.releaseResourcesAndAbandonContext();
      context?.delete();
      if (handle) CanvasKit.deleteContext(handle);
      canvas
        .getContext('webgl2')
        ?.getExtension('WEBGL_lose_context')
        ?.loseContext();
      canvas.remove();
    },
  };
};
