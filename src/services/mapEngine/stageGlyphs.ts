import latin from '@glyphs/0-255.pbf';
import latinExtended from '@glyphs/256-511.pbf';
import phonetic from '@glyphs/512-767.pbf';
import greek from '@glyphs/768-1023.pbf';
import cyrillic from '@glyphs/1024-1279.pbf';
import latinAdditional from '@glyphs/7680-7935.pbf';
import punctuation from '@glyphs/8192-8447.pbf';
import letterlike from '@glyphs/8448-8703.pbf';
import symbols from '@glyphs/9728-9983.pbf';

import {createPacer} from '@/model/async/pacer';
import {LABEL_FONT} from '@/model/scene/types';
import {readAsset} from '@/services/assets/readAsset';
import type {FileStore} from '@/services/files/types';

/** By first code point. The engine draws Japanese from the system's fonts. */
const RANGES: Record<number, number> = {
  0: latin,
  256: latinExtended,
  512: phonetic,
  768: greek,
  1024: cyrillic,
  7680: latinAdditional,
  8192: punctuation,
  8448: letterlike,
  9728: symbols,
};

export const GLYPHS_PATH = 'glyphs/{fontstack}/{range}.pbf';

const pathOf = (first: number) =>
  `glyphs/${LABEL_FONT[0]}/${first}-${first + 255}.pbf`;

/** A label that needs a missing file would hold up every layer of its source. */
export const stageGlyphs = async (files: FileStore) => {
  // The last to be written: an earlier launch has done them all.
  if (await files.read(pathOf(0x10000 - 256))) return;
  const pace = createPacer();
  for (let first = 0; first < 0x10000; first += 256) {
    const bytes =
      first in RANGES ? await readAsset(RANGES[first]) : new Uint8Array();
    await files.write(pathOf(first), bytes);
    await pace();
  }
};
