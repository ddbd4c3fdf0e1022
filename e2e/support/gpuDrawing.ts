import {readFileSync} from 'node:fs';

import type {Page} from '@playwright/test';
import {buildSync} from 'esbuild';

import {stepsOf} from '@/model/pictures/steps';
import type {Picture, Pixels} from '@/model/pictures/types';

const CANVASKIT = 'node_modules/canvaskit-wasm/bin/full/canvaskit';

// Bytes cross as base64, since Playwright sends arrays a number at a time.
const PAGE_SCRIPT = `
import {JsiSkApi} from '@shopify/react-native-skia/lib/module/skia/web';
import {medianMs} from '@bench/harness/timing';
import {createRenderer} from '@/services/drawing/createRenderer';

const bytesOf = text => {
  const letters = atob(text);
  const bytes = new Uint8Array(letters.length);
  for (let at = 0; at < bytes.length; at++) bytes[at] = letters.charCodeAt(at);
  return bytes;
};
const base64Of = bytes => {
  let letters = '';
  for (let at = 0; at < bytes.length; at += 8192) {
    letters += String.fromCharCode.apply(null, bytes.subarray(at, at + 8192));
  }
  return btoa(letters);
};
const parse = json =>
  JSON.parse(json, (_, value) => (value?.base64 ? bytesOf(value.base64) : value));

window.startGpu = async wasm => {
  const file = new Blob([bytesOf(wasm)], {type: 'application/wasm'});
  const canvasKit = await CanvasKitInit({locateFile: () => URL.createObjectURL(file)});
  const renderer = createRenderer(JsiSkApi(canvasKit));
  window.draw = json => {
    const {rgba, ...size} = renderer.toPixels(parse(json));
    return {...size, base64: base64Of(rgba)};
  };
  window.time = (json, format) => {
    const steps = parse(json);
    const draw = () => (format ? renderer.toFile(steps, format) : renderer.toPixels(steps));
    draw();
    return medianMs(draw, 15);
  };
};`;

const jsonOf = (picture: Picture) =>
  JSON.stringify(stepsOf(picture), function (this: any, key, value) {
    return ArrayBuffer.isView(this[key])
      ? {base64: Buffer.from(this[key] as Uint8Array).toString('base64')}
      : value;
  });

/** The app's renderer on a blank page's WebGL, driven from Node. */
export const openGpuDrawing = async (page: Page) => {
  const [bundle] = buildSync({
    stdin: {contents: PAGE_SCRIPT, resolveDir: '.'},
    bundle: true,
    write: false,
    define: {global: 'globalThis'},
    // Loaded only by parts of the library that draw no pictures.
    external: ['react-native', 'react-native/*'],
  }).outputFiles;
  await page.addScriptTag({path: `${CANVASKIT}.js`});
  await page.addScriptTag({content: bundle.text});
  const call = (name: string, ...args: unknown[]) =>
    page.evaluate(([key, values]) => (window as any)[key](...values), [
      name,
      args,
    ] as const);
  await call('startGpu', readFileSync(`${CANVASKIT}.wasm`, 'base64'));

  return {
    toPixels: async (picture: Picture): Promise<Pixels> => {
      const {base64, ...size} = await call('draw', jsonOf(picture));
      return {...size, rgba: new Uint8Array(Buffer.from(base64, 'base64'))};
    },
    /** Median milliseconds to draw and read back, or to draw and encode. */
    time: (picture: Picture, format?: 'jpeg'): Promise<number> =>
      call('time', jsonOf(picture), format),
  };
};
