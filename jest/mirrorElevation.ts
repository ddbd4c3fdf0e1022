import {createElevationService} from '@/model/elevation/createElevationService';
import {tileUrl} from '@/model/tiles/address';
import type {TileSource} from '@/model/tiles/types';
import {createCpuDrawing} from '@scripts/lib/cpuDrawing';
import {readMirror} from '@testing/mirror';

export const mirrorTileSource: TileSource = {
  get: async (set, tile) => {
    const bytes = await readMirror(tileUrl(set.tileUrlTemplate, tile));
    return bytes ? {status: 'found', bytes} : {status: 'absent'};
  },
  discard: async () => {},
};

/** The app's elevation service over the mirror, or over another source. */
export const createMirrorElevation = async (tileSource = mirrorTileSource) =>
  createElevationService({tileSource, drawing: await createCpuDrawing()});
