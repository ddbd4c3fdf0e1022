import {createElevationService} from '@/model/elevation/createElevationService';
import {sampleArchive} from '@/runtime/sampleArchive';
import {tileSource} from '@/runtime/tiles';
import {drawing} from '@/services/drawing/drawing';

export const elevation = createElevationService({
  tileSource: sampleArchive.serveWith(tileSource),
  drawing,
});
