import {strFromU8} from 'fflate';

import type {TileId} from '@/model/geo/types';
import {tileUrl} from '@/model/tiles/address';
import {freshnessOf, type Freshness} from '@/model/tiles/cacheHeaders';
import {wholeTile} from '@/model/tiles/contents';
import type {HostRequest, Hosts} from '@/model/tiles/hosts';
import type {TileSet} from '@/model/tiles/types';

const NO_TILE_STATUSES = [204, 404, 410];
/** A dated template is withdrawn in time, and then answers 404 for everything. */
const TEMPLATE_LIFE_MS = 3600_000;

export type Answer =
  | {status: 'found'; bytes: Uint8Array; freshness: Freshness}
  | {status: 'absent' | 'unchanged'; freshness: Freshness}
  | {status: 'unreachable'};

const templateIn = (document: Uint8Array) => {
  try {
    const template: unknown = JSON.parse(strFromU8(document)).tiles[0];
    return String(template).includes('{z}') ? String(template) : undefined;
  } catch {
    return undefined;
  }
};

/** Asks a set's service for a tile, and believes only what is plainly an answer. */
export const createTileServices = (
  hosts: Hosts,
  /** By set id, for a publisher that hosts a set's tiles itself. */
  ownTileJsonUrls: Record<string, string | undefined> = {},
) => {
  const tileJsonOf = (set: TileSet) =>
    ownTileJsonUrls[set.id] ?? set.tileJsonUrl;
  const templates = new Map<
    string,
    {askedAt: number; template: Promise<string | undefined>}
  >();
  /** Addresses whose last reply was no tile; an HTTP cache may be repeating it. */
  const doubted = new Set<string>();

  const fetchTemplate = async (url: string) => {
    const reply = await hosts.get(url, {isUrgent: true, isUncached: true});
    const template = reply?.status === 200 ? templateIn(reply.body) : undefined;
    if (!template) templates.delete(url);
    return template;
  };

  const templateOf = (set: TileSet) => {
    const url = tileJsonOf(set);
    if (!url) return set.tileUrlTemplate;
    if (Date.now() - (templates.get(url)?.askedAt ?? 0) > TEMPLATE_LIFE_MS) {
      templates.set(url, {askedAt: Date.now(), template: fetchTemplate(url)});
    }
    return templates.get(url)?.template;
  };

  const ask = async (
    set: TileSet,
    tile: TileId,
    request: HostRequest,
  ): Promise<Answer> => {
    const template = await templateOf(set);
    if (!template) return {status: 'unreachable'};
    const url = tileUrl(template, tile, set.isTms);
    const reply = await hosts.get(url, {
      isUncached: set.keeping === 'view' || doubted.has(url),
      ...request,
    });
    if (!reply) return {status: 'unreachable'};

    const {status, headers, body} = reply;
    const freshness = freshnessOf(headers, Date.now());
    if (status === 304 && request.etag) return {status: 'unchanged', freshness};
    if (NO_TILE_STATUSES.includes(status)) return {status: 'absent', freshness};
    if (status !== 200) return {status: 'unreachable'};

    // An empty vector tile is valid, so only its type tells it from a blank page.
    const isPage = /html/.test(headers.get('content-type') ?? '');
    const bytes = wholeTile(set.kind, body);
    if (!bytes || (isPage && bytes.length === 0)) {
      doubted.add(url);
      return {status: 'unreachable'};
    }
    doubted.delete(url);
    return bytes.length > 0
      ? {status: 'found', bytes, freshness}
      : {status: 'absent', freshness};
  };

  return {
    ask,
    silenceMs: (set: TileSet) =>
      hosts.silenceMs(tileJsonOf(set) ?? set.tileUrlTemplate),
  };
};

export type TileServices = ReturnType<typeof createTileServices>;
