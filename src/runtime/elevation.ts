import {createElevationService} from '@/model/elevation/createElevationService';
import {storeKey} from '@/model/tiles/address';
import {sampleArchive} from '@/runtime/sampleArchive';
import {tileSource, tileStore} from '@/runtime/tiles';
import {drawing} from '@/services/drawing/drawing';

export const elevation = createElevationService({
  tileSource: sampleArchive.serveWith(tileSource),
  drawing,
  // One query brings their rows of the index into memory.
  foresee: files =>
    files.forEach(({set, tile}) =>
      tileStore.stamp(storeKey(set, tile)).catch(() => {}),
    ),
});
