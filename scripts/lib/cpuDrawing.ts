import type {Skia} from '@shopify/react-native-skia';

import type {Drawing} from '@/model/pictures/types';
import {drawingHere} from '@/services/drawing/drawingHere';

/* eslint-disable @typescript-eslint/no-require-imports -- these builds have no types */
const startCanvasKit: () => Promise<unknown> = require('canvaskit-wasm/bin/full/canvaskit');
const {
  JsiSkApi,
}: {
  JsiSkApi: (canvasKit: unknown) => typeof Skia;
} = require('@shopify/react-native-skia/lib/commonjs/skia/web');

let loading: Promise<typeof Skia> | undefined;

/** react-native-skia's own interface over CanvasKit, with no GPU. */
export const loadCpuSkia = () => (loading ??= startCanvasKit().then(JsiSkApi));

export const createCpuDrawing = async (): Promise<Drawing> =>
  drawingHere(await loadCpuSkia());
