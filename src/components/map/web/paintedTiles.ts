import {addProtocol, type Map as Engine} from 'maplibre-gl';
import QuickLRU from 'quick-lru';

import {pictureScale} from '@/components/map/pictureScale';
import {tileKey} from '@/model/geo/mercator';
import type {TileId} from '@/model/geo/types';
import {drawTile} from '@/model/scene/drawTile';
import {createPaintQueue} from '@/model/scene/paintQueue';
import type {PaintedSource} from '@/model/scene/types';
import {toBitmap} from '@/services/drawing/toBitmap';

type Serve = (
  tile: TileId,
  signal: AbortSignal,
) => Promise<ImageBitmap | undefined>;

const served = new Map<string, Serve>();
let serial = 0;

addProtocol('painted', async ({url}, {signal}) => {
  const [name, ...place] = url.replace('painted://', '').split('/');
  const [z, x, y] = place.map(Number);
  const data = await served.get(name)?.({z, x, y}, signal);
  if (!data) throw new DOMException('Cancelled', 'AbortError');
  return {data};
});

/** Serves one map's painters to its engine. */
export const createPaintedTiles = (engine: Engine) => {
  const queue = createPaintQueue();
  const feeds = new Map<string, {name: string; retry: () => void}>();
  let arrivals = 0;

  const drop = (sourceId: string) => {
    served.delete(feeds.get(sourceId)?.name ?? '');
    feeds.delete(sourceId);
  };

  const serve = (sourceId: string, source: PaintedSource) => {
    drop(sourceId);
    const name = String(++serial);
    // Outlasts the engine's own cache, from which a hatched tile can return.
    const partial = new QuickLRU<string, {tile: TileId; arrivals: number}>({
      maxSize: 1000,
    });
    const retry = () => {
      const stale = [...partial.values()].filter(
        was => was.arrivals < arrivals,
      );
      if (stale.length > 0)
        engine.refreshTiles(
          sourceId,
          stale.map(({tile}) => tile),
        );
    };
    feeds.set(sourceId, {name, retry});
    const paint: Serve = (tile, signal) => {
      queue.centreOn({
        lat: engine.getCenter().lat,
        lon: engine.getCenter().wrap().lng,
      });
      return queue.run({tile, signal}, async () => {
        if (!served.has(name)) return undefined;
        const before = {tile, arrivals};
        partial.delete(tileKey(tile));
        const options = {scale: pictureScale(), signal} as const;
        const {drawn, isComplete} = await drawTile(
          source,
          tile,
          options,
          toBitmap,
        );
        if (!isComplete) partial.set(tileKey(tile), before);
        return drawn;
      });
    };
    served.set(name, async (tile, signal) => {
      const drawn = await paint(tile, signal);
      if (!drawn || served.has(name)) return drawn;
      // The engine keeps whichever load ends last, even a replaced painter's.
      drawn.close();
      return served.get(feeds.get(sourceId)?.name ?? '')?.(tile, signal);
    });
    return `painted://${name}/{z}/{x}/{y}`;
  };

  // Only when idle, or a slow device would never finish one round of retries.
  engine.on('idle', () => feeds.forEach(({retry}) => retry()));

  return {
    /** Gives the tile address, which replaces this source's last. */
    serve,
    drop,
    heal: () => {
      arrivals++;
      engine.triggerRepaint();
    },
    close: () => [...feeds.keys()].forEach(drop),
  };
};

export type PaintedTiles = ReturnType<typeof createPaintedTiles>;
