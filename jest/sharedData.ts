import {spawnSync} from 'node:child_process';
import {existsSync} from 'node:fs';
import {resolve} from 'node:path';

export const sharedPath = (...parts: string[]) =>
  resolve(__dirname, '../../shared', ...parts);

const isInstalled = (program: string) =>
  spawnSync('which', [program]).status === 0;

/** CI sets REQUIRE_SHARED, so that nothing is skipped there unnoticed. */
export const hasSharedData = (...programs: string[]) => {
  const absent = programs.filter(program => !isInstalled(program));
  if (!existsSync(sharedPath('mirror'))) absent.push('../shared');
  if (absent.length > 0 && process.env.REQUIRE_SHARED) {
    throw new Error(`These tests need ${absent.join(', ')}`);
  }
  return absent.length === 0;
};

/** `describeShared('gpsbabel')('title', () => …)`. Read files in tests only. */
export const describeShared = (...programs: string[]) =>
  hasSharedData(...programs) ? describe : describe.skip;
