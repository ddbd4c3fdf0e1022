import {unzipSync} from 'fflate';

import japaneseGlyphs from '@/assets/glyphs.zip';
import {createPacer} from '@/model/async/pacer';
import {RANGE_SIZE, rangeName, wholeRange} from '@/model/labels/glyphs';
import {LABEL_FONT} from '@/model/scene/types';
import {readAsset} from '@/services/assets/readAsset';
import type {FileStore} from '@/services/files/types';
import {NOTO_RANGES} from '@/services/mapEngine/notoGlyphs';

const FOLDER = 'glyphs';
/** Raise it when the glyphs change, so that an update stages them again. */
const EDITION = 2;
const CODE_POINTS = 0x10000;

export const GLYPHS_PATH = `${FOLDER}/${EDITION}/{fontstack}/{range}.pbf`;

const pathOf = (first: number) =>
  GLYPHS_PATH.replace('{fontstack}', LABEL_FONT[0]).replace(
    '{range}',
    rangeName(first),
  );

/** A label that needs a missing file would hold up every layer of its source. */
export const stageGlyphs = async (files: FileStore) => {
  // The last to be written: an earlier launch has done them all.
  if (await files.read(pathOf(CODE_POINTS - RANGE_SIZE))) return;
  await files.remove(FOLDER);
  const archive = await readAsset(japaneseGlyphs);
  const pace = createPacer();
  for (let first = 0; first < CODE_POINTS; first += RANGE_SIZE) {
    const range = rangeName(first);
    const japanese = unzipSync(archive, {filter: ({name}) => name === range});
    const asset = NOTO_RANGES[first];
    const noto = asset === undefined ? undefined : await readAsset(asset);
    await pace();
    await files.write(
      pathOf(first),
      wholeRange(first, [japanese[range], noto]),
    );
    await pace();
  }
};
