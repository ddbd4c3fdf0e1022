import {crc32} from 'node:zlib';

import {stepsOf} from '@/model/pictures/steps';
import type {Drawing, Picture, Pixels} from '@/model/pictures/types';
import {createCpuDrawing} from '@scripts/lib/cpuDrawing';

const SIDE = 32;
const noise: Pixels = {
  kind: 'pixels',
  width: SIDE,
  height: SIDE,
  rgba: Uint8Array.from({length: SIDE * SIDE * 4}, (_, at) =>
    at % 4 === 3 ? 255 : Math.imul(at * at, 0x9e3779b1) >>> 24,
  ),
};

const mix = (a: Picture, b: Picture, width = SIDE): Picture => ({
  kind: 'shaded',
  width,
  height: SIDE,
  sksl: `uniform shader a; uniform shader b; uniform float share; uniform float2 shift;
    half4 main(float2 p) { return mix(a.eval(p), b.eval(p + shift), share); }`,
  uniforms: {shift: [0, 0], share: 0.5},
  inputs: [a, b].map(picture => ({picture, filter: 'nearest'})),
});

let drawing: Drawing;
beforeAll(async () => {
  drawing = await createCpuDrawing();
});
const decode = (bytes: Uint8Array) =>
  drawing.toPixels({kind: 'encoded', bytes});

test('opaque pixels pass through shaders and PNG unchanged', async () => {
  const inner = mix(noise, noise);
  const file = await drawing.toFile(mix(inner, inner), 'png');
  expect(await decode(file)).toEqual(noise);
});

test('a part that two passes read is drawn once', () => {
  const inner = mix(noise, noise);
  expect(stepsOf(mix(inner, mix(inner, noise)))).toHaveLength(4);
});

test('a picture wider than the surface so far is drawn whole', async () => {
  const {width, rgba} = await drawing.toPixels(mix(noise, noise, 700));
  expect(width).toBe(700);
  expect(rgba.slice(-4)).toEqual(noise.rgba.slice(-4));
});

test('a gamma chunk does not change the bytes', async () => {
  const file = await drawing.toFile(noise, 'png');
  const chunk = Buffer.from('\0\0\0\x04gAMA\0\x01\x86\xa0\0\0\0\0', 'latin1');
  chunk.writeUInt32BE(crc32(chunk.subarray(4, 12)), 12);
  const headerEnd = 33;
  const rest = Buffer.from(file.subarray(headerEnd));
  const tagged = Buffer.concat([
    file.subarray(0, headerEnd),
    chunk,
    rest.subarray(rest.indexOf('IDAT') - 4),
  ]);
  expect(await decode(tagged)).toEqual(noise);
});

test.each(['png', 'jpeg'] as const)('a cut %s is rejected', async format => {
  const file = await drawing.toFile(noise, format);
  expect((await decode(file)).width).toBe(SIDE);
  await expect(decode(file.subarray(0, -40))).rejects.toThrow('damaged');
});

test('a flipped bit, a web page and an empty file are rejected', async () => {
  const file = await drawing.toFile(noise, 'png');
  file[file.length - 100] ^= 4;
  await expect(decode(file)).rejects.toThrow('damaged');
  await expect(decode(Buffer.from('<html>'))).rejects.toThrow('not a picture');
  await expect(decode(new Uint8Array())).rejects.toThrow('not a picture');
});
