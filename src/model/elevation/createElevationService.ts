import {readDataZoom, readGrid} from '@/model/elevation/readGrid';
import {startReading} from '@/model/elevation/reading';
import {sampleHeights} from '@/model/elevation/sampleHeights';
import {createSheetReader} from '@/model/elevation/sheets';
import type {ElevationService, HeightRequest} from '@/model/elevation/types';
import type {Drawing} from '@/model/pictures/types';
import type {TileSource} from '@/model/tiles/types';

export const createElevationService = ({
  tileSource,
  drawing,
}: {
  tileSource: TileSource;
  drawing: Drawing;
}): ElevationService => {
  const sheets = createSheetReader(tileSource, drawing);
  const open = (request: HeightRequest = {}) =>
    startReading(sheets, drawing, request);
  return {
    grid: async (window, request) =>
      (await readGrid(open(request), window)).grid,
    dataZoom: (tile, request) => readDataZoom(open(request), tile),
    sample: (places, {storedOnly, ...options} = {}) =>
      sampleHeights(
        () => open({signal: options.signal, storedOnly}),
        places,
        options,
      ),
  };
};
