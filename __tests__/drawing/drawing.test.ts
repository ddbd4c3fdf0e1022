import {AppState, Platform} from 'react-native';

import {Skia} from '@shopify/react-native-skia';

import type {Picture} from '@/model/pictures/types';
import {drawing} from '@/services/drawing/drawing';

const inverted = (picture: Picture): Picture => ({
  kind: 'shaded',
  width: 1,
  height: 1,
  sksl: `uniform shader source; uniform float top;
    half4 main(float2 p) { return half4(top - source.eval(p).rgb, 1); }`,
  uniforms: {top: 1},
  inputs: [{picture, filter: 'nearest'}],
});

test('the drawing thread shades, encodes and decodes part of a buffer', async () => {
  const rgba = Uint8Array.of(9, 9, 9, 9, 10, 20, 30, 255).subarray(4);
  const bytes = await drawing.toFile(
    inverted({kind: 'pixels', width: 1, height: 1, rgba}),
    'png',
  );
  const decoded = await drawing.toPixels({kind: 'encoded', bytes});
  expect([...decoded.rgba]).toEqual([245, 235, 225, 255]);

  await expect(
    drawing.toPixels({kind: 'encoded', bytes: bytes.subarray(0, -20)}),
  ).rejects.toThrow('damaged');
});

test('iOS shades without the GPU while the app is out of sight', async () => {
  const rgba = Uint8Array.of(10, 20, 30, 255);
  const picture = inverted({kind: 'pixels', width: 1, height: 1, rgba});
  await drawing.toPixels(picture);
  const onGpu = jest.spyOn(Skia.Surface, 'MakeOffscreen');
  const usesGpu = async (currentState: string) => {
    Object.assign(AppState, {currentState});
    Object.assign(globalThis, {renderers: undefined});
    onGpu.mockClear();
    const shaded = await drawing.toPixels(picture);
    expect([...shaded.rgba]).toEqual([245, 235, 225, 255]);
    return onGpu.mock.calls.length > 0;
  };
  expect(await usesGpu('active')).toBe(true);
  expect(await usesGpu('background')).toBe(Platform.OS !== 'ios');
});
