import {TextDecoder} from 'node:util';

import {AppState, Platform} from 'react-native';

import type {Skia as RealSkia} from '@shopify/react-native-skia';

import {loadCpuSkia} from '@scripts/lib/cpuDrawing';

/** Real Skia on the CPU, with the phone binding's own ways added. */
export const Skia = {} as typeof RealSkia;

export const AlphaType = {Opaque: 1, Unpremul: 3};
export const ColorType = {RGBA_8888: 4};
export const FillType = {EvenOdd: 1};
export const PaintStyle = {Stroke: 1};
export const StrokeJoin = {Round: 1};
export const FilterMode = {Nearest: 0};
export const MipmapMode = {None: 0};
export const TileMode = {Clamp: 0};
export const SkiaPictureView = () => null;

/** The worklet runtime's fake waits for this; phones have Skia from the start. */
export const whenSkiaIsReady = async () => {
  // CanvasKit starts by asking for UTF-16, which Expo's TextDecoder lacks.
  const phones = globalThis.TextDecoder;
  Object.assign(globalThis, {TextDecoder});
  const loading = loadCpuSkia();
  Object.assign(globalThis, {TextDecoder: phones});

  const skia = await loading;
  Object.assign(Skia, skia, {
    Surface: {
      Make: (width: number, height: number) => skia.Surface.Make(width, height),
      // iOS drops a background app's Metal work without a word, and the surface
      // reads back as if nothing had been drawn.
      MakeOffscreen: (width: number, height: number) => {
        const surface = skia.Surface.Make(width, height)!;
        const canvas = surface.getCanvas();
        const lost = {drawRect: () => canvas.clear(skia.Color('black'))};
        const isDropped = () =>
          Platform.OS === 'ios' && AppState.currentState === 'background';
        return Object.assign(surface, {
          getCanvas: () => (isDropped() ? lost : canvas),
        });
      },
    },
    Data: {
      // The binding copies the whole buffer, whatever the view's range.
      fromBytes: (bytes: Uint8Array) =>
        skia.Data.fromBytes(new Uint8Array(bytes.buffer)),
    },
  });
};
