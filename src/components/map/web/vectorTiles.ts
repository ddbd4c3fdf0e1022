import {
  addProtocol,
  type Map as Engine,
  type VectorTileSource,
} from 'maplibre-gl';

import type {VectorSource} from '@/model/scene/types';

type Feed = {
  name: string;
  source: VectorSource;
  /** The count of arrivals when its oldest incomplete tile was asked for. */
  gapSince: number;
  arrivals: number;
};

const feedsByName = new Map<string, Feed>();
let serial = 0;

addProtocol('vector', async ({url}, {signal}) => {
  const [name, ...place] = url.replace('vector://', '').split('/');
  const [z, x, y] = place.map(Number);
  const feed = feedsByName.get(name);
  if (!feed) return {data: new ArrayBuffer(0)};
  const {arrivals} = feed;
  const {bytes, isComplete} = await feed.source.read({z, x, y}, {signal});
  if (!isComplete) feed.gapSince = Math.min(feed.gapSince, arrivals);
  // A copy, since the engine takes the buffer away to its worker.
  return {data: new Uint8Array(bytes).buffer};
});

/** Serves one map's vector sources to its engine. */
export const createVectorTiles = (engine: Engine) => {
  const feeds = new Map<string, Feed>();

  const drop = (sourceId: string) => {
    feedsByName.delete(feeds.get(sourceId)?.name ?? '');
    feeds.delete(sourceId);
  };

  const serve = (sourceId: string, source: VectorSource) => {
    drop(sourceId);
    const name = String(++serial);
    const feed = {name, source, gapSince: Infinity, arrivals: 0};
    feeds.set(sourceId, feed);
    feedsByName.set(name, feed);
    return `vector://${name}/{z}/{x}/{y}`;
  };

  // A new address, since the engine also keeps the pieces that it cut from a gap.
  engine.on('idle', () => {
    for (const [id, {source, gapSince, arrivals}] of [...feeds]) {
      if (gapSince >= arrivals) continue;
      engine.getSource<VectorTileSource>(id)?.setTiles([serve(id, source)]);
    }
  });

  return {
    serve,
    drop,
    heal: () => feeds.forEach(feed => feed.arrivals++),
    close: () => [...feeds.keys()].forEach(drop),
  };
};
