import {createHash} from 'node:crypto';
import {setMaxListeners} from 'node:events';
import {crc32, deflateSync} from 'node:zlib';

import {sourcesIn} from '@/model/elevation/sources';
import {JAPAN} from '@/model/geo/japan';
import type {TileId} from '@/model/geo/types';
import {tileUrl} from '@/model/tiles/address';
import {createTileSource} from '@/model/tiles/createTileSource';
import {createHosts} from '@/model/tiles/hosts';
import {probeOf} from '@/model/tiles/probes';
import {createTileServices} from '@/model/tiles/tileServices';
import type {HttpRequest, TileSet} from '@/model/tiles/types';
import {createJobStore, salvageJobs} from '@/persistence/tiles/createJobStore';
import {createTileStore} from '@/persistence/tiles/createTileStore';
import {TILE_MIGRATIONS} from '@/persistence/tiles/schema';
import type {Database} from '@/services/database/types';
import type {FileStore} from '@/services/files/types';
import {openRecoverable} from '@testing/damage';

// Each tile on its way listens to its download's signal.
setMaxListeners(1000);

export const aSet = (fields?: Partial<TileSet>): TileSet => ({
  id: 'map',
  tileUrlTemplate: 'https://map.test/{z}/{x}/{y}.png',
  kind: 'raster',
  minZoom: 0,
  maxZoom: 15,
  keeping: 'download',
  attribution: '',
  ...fields,
});

export const aTile = (x = 0, z = 13): TileId => ({z, x, y: 0});

const pngChunk = (type: string, data: Uint8Array) => {
  const chunk = Buffer.alloc(data.length + 12);
  chunk.writeUInt32BE(data.length);
  chunk.write(type, 4);
  chunk.set(data, 8);
  chunk.writeUInt32BE(crc32(chunk.subarray(4, -4)), chunk.length - 4);
  return chunk;
};

/** A real one-pixel PNG whose bytes differ with its label. */
export const pngOf = (label: string) =>
  new Uint8Array(
    Buffer.concat([
      Buffer.from('89504e470d0a1a0a', 'hex'),
      pngChunk('IHDR', Buffer.from('00000001000000010802000000', 'hex')),
      pngChunk('tEXt', Buffer.from(`Title\0${label}`)),
      pngChunk('IDAT', deflateSync(Buffer.from([0, 230, 240, 220]))),
      pngChunk('IEND', Buffer.alloc(0)),
    ]),
  );

/** A whole vector tile: one layer, which holds only its label. */
export const vectorTileOf = (label: string) =>
  Uint8Array.of(
    0x1a,
    label.length + 2,
    0x0a,
    label.length,
    ...Buffer.from(label),
  );

type Disk = {files: Map<string, Uint8Array>; freeBytes: number};

export const sha256 = async (bytes: Uint8Array) =>
  Uint8Array.from(createHash('sha256').update(bytes).digest()).buffer;

export const fileStoreOn = (
  disk: Disk,
  beforeWrite: () => void,
): FileStore => ({
  read: async path => disk.files.get(path),
  write: async (path, bytes) => {
    beforeWrite();
    disk.files.set(path, bytes);
  },
  remove: async path => void disk.files.delete(path),
  walk: take => take([...disk.files.keys()]),
  uri: async path => path,
  freeBytes: async () => disk.freeBytes,
});

type Serve = (
  url: string,
  request: HttpRequest,
) => Response | Promise<Response>;

export const servePng: Serve = url => new Response(pngOf(url));

/** The tiles that tell a sparse height service from one that has gone. */
const HEIGHT_PROBES = sourcesIn(JAPAN).flatMap(({set}) => {
  const probe = probeOf(set);
  return probe ? [tileUrl(set.tileUrlTemplate, probe)] : [];
});

/** GSI's standard map and 10 m heights everywhere, and little else. */
export const serveJapan: Serve = (url, request) => {
  if (url.endsWith('/planet')) {
    return new Response(JSON.stringify({tiles: [`${url}/{z}/{x}/{y}.pbf`]}));
  }
  if (url.endsWith('/7/68/45.pbf')) return new Response(vectorTileOf(url));
  return /\/(std|dem_png)\//.test(url) || HEIGHT_PROBES.includes(url)
    ? servePng(url, request)
    : new Response(null, {status: 404});
};

/**
 * The real tile source and store over a disk in memory. `net.serve` stands for
 * the network, and `restart` loses all that is not on the disk.
 */
export const createTileRig = (options?: {
  capBytes?: number;
  stallMs?: number;
  databaseFile?: Uint8Array;
}) => {
  const disk = {
    files: new Map<string, Uint8Array>(),
    jobCopies: new Map<string, Uint8Array>(),
    freeBytes: 1e10,
  };
  let announceDeath: (() => void) | undefined;
  const {database: sqlite, salvaged} = openRecoverable(
    options?.databaseFile,
    TILE_MIGRATIONS,
    salvageJobs,
  );
  const net = {
    serve: servePng,
    isOnline: true,
    isMetered: false,
    requests: [] as string[],
    /** Those that check a 404, or that a service is alive. */
    checks: [] as string[],
  };
  const unavailable = new Set<string>();
  const heard = {arrivals: 0, misses: 0, retries: 0};

  const restart = () => {
    let isDead = false;
    const beforeWrite = () => {
      if (!isDead && announceDeath) {
        isDead = true;
        announceDeath();
        announceDeath = undefined;
      }
      if (isDead) throw new Error('Killed');
    };
    const database: Database = {
      ...sqlite,
      run: async (sql, values) => {
        beforeWrite();
        await sqlite.run(sql, values);
      },
    };
    const fileStore = fileStoreOn(disk, beforeWrite);
    const store = createTileStore(
      fileStore,
      database,
      sha256,
      options?.capBytes,
    );
    const hosts = createHosts(async (url, request) => {
      net.requests.push(url);
      if (request.isUncached) net.checks.push(url);
      return net.serve(url, request);
    }, options?.stallMs);
    const tiles = createTileSource({
      store,
      services: createTileServices(hosts),
      arrivals: {
        announce: () => void heard.arrivals++,
        announceAfter: () => void heard.retries++,
        noteAnswer: () => {},
        noteMiss: () => void heard.misses++,
      },
      isOnline: () => net.isOnline,
      unavailable: {
        has: id => unavailable.has(id),
        mark: (id, isOut) => void unavailable[isOut ? 'add' : 'delete'](id),
      },
    });
    const jobStore = createJobStore(
      database,
      fileStoreOn({files: disk.jobCopies, freeBytes: 0}, beforeWrite),
    );
    return {store, tiles, database, jobStore};
  };

  /** From its next write on, nothing of the running app reaches the disk. */
  const kill = () => new Promise<void>(died => (announceDeath = died));

  return {...restart(), restart, kill, salvaged, disk, net, unavailable, heard};
};

/** Lets writes behind a reply, and checks behind them, finish. */
export const settle = () => new Promise(resolve => setTimeout(resolve, 15));
