import QuickLRU from 'quick-lru';

import {heightNeeds} from '@/model/elevation/needs';
import {readDataZoom, readGrid} from '@/model/elevation/readGrid';
import {startReading} from '@/model/elevation/reading';
import {sampleHeights} from '@/model/elevation/sampleHeights';
import {createSheetReader} from '@/model/elevation/sheets';
import type {ElevationService, HeightRequest} from '@/model/elevation/types';
import {growWindow, windowOfTile} from '@/model/elevation/windows';
import {tileKey} from '@/model/geo/mercator';
import type {Drawing} from '@/model/pictures/types';
import type {TileNeed, TileSource} from '@/model/tiles/types';

export const createElevationService = ({
  tileSource,
  drawing,
  foresee,
}: {
  tileSource: TileSource;
  drawing: Drawing;
  /** Sources are asked one after another, so a store may look these up together first. */
  foresee?: (files: TileNeed[]) => void;
}): ElevationService => {
  const sheets = createSheetReader(tileSource, drawing);
  const foreseen = new QuickLRU<string, true>({maxSize: 64});
  const open = (request: HeightRequest = {}) =>
    startReading(sheets, drawing, request);
  return {
    grid: async (window, request) =>
      (await readGrid(open(request), window)).grid,
    dataZoom: (tile, request) => {
      if (foresee && !foreseen.has(tileKey(tile))) {
        foreseen.set(tileKey(tile), true);
        foresee(heightNeeds(growWindow(windowOfTile(tile), 1)));
      }
      return readDataZoom(open(request), tile);
    },
    sample: (places, {storedOnly, ...options} = {}) =>
      sampleHeights(
        () => open({signal: options.signal, storedOnly}),
        places,
        options,
      ),
  };
};
