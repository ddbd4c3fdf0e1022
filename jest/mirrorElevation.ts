import {createElevationService} from '@/model/elevation/createElevationService';
import type {TileSource} from '@/model/tiles/types';
import {createCpuDrawing} from '@scripts/lib/cpuDrawing';
import {readMirror} from '@testing/mirror';

export const mirrorTileSource: TileSource = {
  get: async (set, tile) => {
    const url = set.tileUrlTemplate.replace(/{([zxy])}/g, (_, axis: 'z') =>
      String(tile[axis]),
    );
    const bytes = await readMirror(url);
    return bytes ? {status: 'found', bytes} : {status: 'absent'};
  },
  discard: async () => {},
};

/** The app's elevation service over the mirror, or over another source. */
export const createMirrorElevation = async (tileSource = mirrorTileSource) =>
  createElevationService({tileSource, drawing: await createCpuDrawing()});
