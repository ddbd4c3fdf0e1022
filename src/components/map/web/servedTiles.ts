import type {Map as Engine} from 'maplibre-gl';

import {createPaintedTiles} from '@/components/map/web/paintedTiles';
import {createVectorTiles} from '@/components/map/web/vectorTiles';
import type {TiledSource} from '@/model/scene/types';

/** Serves all of one map's tiled sources to its engine. */
export const createServedTiles = (engine: Engine) => {
  const painted = createPaintedTiles(engine);
  const vector = createVectorTiles(engine);
  const both = [vector, painted];
  return {
    /** Gives the tile address, which replaces this source's last. */
    serve: (id: string, source: TiledSource) =>
      source.type === 'vector'
        ? vector.serve(id, source)
        : painted.serve(id, source),
    drop: (id: string) => both.forEach(({drop}) => drop(id)),
    heal: () => both.forEach(({heal}) => heal()),
    close: () => both.forEach(({close}) => close()),
  };
};

export type ServedTiles = ReturnType<typeof createServedTiles>;
