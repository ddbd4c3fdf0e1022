import {AppState} from 'react-native';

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

describe('when the phone locks', () => {
  const rgba = Uint8Array.of(10, 20, 30, 255);
  const picture = inverted({kind: 'pixels', width: 1, height: 1, rgba});
  const RIGHT = [245, 235, 225, 255];
  const listeners = new Set<(state: string) => void>();
  const turn = (currentState: string) => {
    Object.assign(AppState, {currentState});
    listeners.forEach(listener => listener(currentState));
  };

  beforeEach(() => {
    turn('active');
    jest
      .spyOn(AppState, 'addEventListener')
      .mockImplementation((_, listener: any) => {
        listeners.add(listener);
        return {remove: () => void listeners.delete(listener)};
      });
  });

  test('later work is still right', async () => {
    turn('background');
    expect([...(await drawing.toPixels(picture)).rgba]).toEqual(RIGHT);
  });

  test('work that was already queued is done again', async () => {
    const [pixels, file] = [
      drawing.toPixels(picture),
      drawing.toFile(picture, 'png'),
    ];
    turn('background');
    expect([...(await pixels).rgba]).toEqual(RIGHT);
    const decoded = await drawing.toPixels({
      kind: 'encoded',
      bytes: await file,
    });
    expect([...decoded.rgba]).toEqual(RIGHT);
    expect(listeners.size).toBe(0);
  });

  test('even if it is unlocked before the answer is heard', async () => {
    await drawing.toPixels(picture);
    const paints = Skia.Paint().constructor.prototype;
    const unlocking = jest
      .spyOn(paints, 'dispose')
      .mockImplementationOnce(() => turn('active'));
    const pixels = drawing.toPixels(picture);
    turn('background');
    expect([...(await pixels).rgba]).toEqual(RIGHT);
    expect(AppState.currentState).toBe('active');
    unlocking.mockRestore();
  });
});
