import {cpSync, mkdtempSync, readFileSync, symlinkSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join, resolve} from 'node:path';

import {runExpo} from '@scripts/lib/expo';

const HERMES_MAGIC = 'c61fbc03c103191f';

type Env = Record<string, string>;

// Under NODE_ENV=test, Babel would build for Jest.
const release = (env: Env) => ({NODE_ENV: 'production', ...env});

/** Exports one platform; says whether it is bytecode, and gives its text. */
export const exportBundle = (platform: string, env: Env = {}) => {
  const folder = `.cache/export/${platform}`;
  runExpo(
    ['export', '--platform', platform, '--output-dir', folder],
    release(env),
  );
  const {fileMetadata} = JSON.parse(
    readFileSync(`${folder}/metadata.json`, 'utf8'),
  );
  const bytes = readFileSync(join(folder, fileMetadata[platform].bundle));
  return {
    isHermes: bytes.toString('hex', 0, 8) === HERMES_MAGIC,
    text: bytes.toString('latin1'),
  };
};

/** Prebuilds a copy, so a developer's own native folders stay; gives its reader. */
export const prebuild = (env: Env = {}) => {
  const copy = mkdtempSync(join(tmpdir(), 'prebuild-'));
  for (const name of [
    'app.config.ts',
    'package.json',
    'plugins',
    'watch',
    'src/assets',
    'src/translations',
  ]) {
    cpSync(name, join(copy, name), {recursive: true});
  }
  symlinkSync(resolve('node_modules'), join(copy, 'node_modules'));
  runExpo(['prebuild', copy, '--no-install'], release(env));
  return (path: string) => readFileSync(join(copy, path), 'utf8');
};
