import {execFileSync} from 'node:child_process';
import {copyFileSync, mkdirSync} from 'node:fs';
import {basename} from 'node:path';

export const EXPO_CLI = 'node_modules/expo/bin/cli';

export const EXPO_ENV = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};

/** Loaded by address. Many servers know no type for .mjs, so it becomes .js. */
const VENDOR_FILES = [
  'canvaskit-wasm/bin/full/canvaskit.wasm',
  'maplibre-gl/dist/maplibre-gl-worker.mjs',
];

export const runExpo = (args: string[], env: Record<string, string> = {}) =>
  execFileSync(process.execPath, [EXPO_CLI, ...args], {
    env: {...process.env, ...EXPO_ENV, ...env},
    stdio: ['ignore', 'pipe', 'inherit'],
  });

export const copyVendorFiles = () => {
  mkdirSync('public/vendor', {recursive: true});
  for (const file of VENDOR_FILES) {
    copyFileSync(
      `node_modules/${file}`,
      `public/vendor/${basename(file).replace('.mjs', '.js')}`,
    );
  }
};

export const exportWeb = (folder: string, env?: Record<string, string>) => {
  copyVendorFiles();
  runExpo(['export', '--platform', 'web', '--output-dir', folder], env);
};
