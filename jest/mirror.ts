import {readFile} from 'node:fs/promises';

import {sharedPath} from '@testing/sharedData';

/** What the real service would send for an address; undefined is a 404. */
export const readMirror = (url: string): Promise<Buffer | undefined> => {
  const {host, pathname} = new URL(url);
  const path = pathname === '/planet' ? '/planet/index.json' : pathname;
  return readFile(sharedPath('mirror', host + path)).catch(() => undefined);
};
