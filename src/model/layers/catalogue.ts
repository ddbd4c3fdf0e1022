import {centreOf} from '@/model/geo/bounds';
import {JAPAN} from '@/model/geo/japan';
import {tileAt} from '@/model/geo/mercator';
import type {Bounds} from '@/model/geo/types';
import {OPEN_FREE_MAP} from '@/model/landmarks/sources';
import layerData from '@/model/layers/data/layers.json';
import providerData from '@/model/layers/data/providers.json';
import {
  LAYER_CATEGORIES,
  type Credit,
  type LayerCategory,
  type MapLayer,
} from '@/model/layers/types';

/** The app's own relief. It is drawn from heights, so it has no catalogue entry. */
export const TERRAIN_ID = 'terrain';
export const STANDARD_MAP_ID = 'gsi-std';
export const TRAILS_ID = OPEN_FREE_MAP.id;

const OSM_COPYRIGHT_URL = 'https://www.openstreetmap.org/copyright';
/** GSI's national maps cover the world up to here. */
const WORLD_OVERVIEW_ZOOM = 8;
const PROBE_ZOOM = 7;
const CENTRAL_JAPAN = {lat: 36, lon: 138.5};

const TERMS = {
  allowed: {keeping: 'download'},
  unknown: {keeping: 'cache', restriction: 'unknown'},
  forbidden: {keeping: 'cache', restriction: 'forbidden'},
  noCopies: {keeping: 'view', restriction: 'forbidden'},
} as const;

type Provider = {
  address: string;
  credits: Credit[];
  bulk: string;
  isTms?: boolean;
};

/** docs/offline.md explains each field. */
type Entry = {
  en: string;
  ja: string;
  provider?: string;
  path?: string;
  format?: string;
  address?: string;
  credit?: string;
  bulk?: string;
  zooms: number[];
  box?: number[];
  traits?: string[];
  probe?: number[];
  legend?: string;
};

const PROVIDERS: Record<string, Provider | undefined> = providerData;
const ENTRIES: Partial<Record<LayerCategory, Record<string, Entry>>> =
  layerData;

/** A layer that covers its whole area has a tile in the middle of it. */
const middleTile = ({zooms}: Entry, box?: Bounds) =>
  tileAt(
    box ? centreOf(box) : CENTRAL_JAPAN,
    Math.min(zooms[1], Math.max(zooms[0], PROBE_ZOOM)),
  );

const layerOf = (id: string, category: LayerCategory, entry: Entry) => {
  const {en, ja, path, format = 'png', box, probe, credit} = entry;
  const provider = PROVIDERS[entry.provider ?? ''];
  const has = (trait: string) => entry.traits?.includes(trait) ?? false;
  const credits = [...(provider?.credits ?? [])];
  if (credit) {
    credits.push({text: credit, ...(has('osm') && {url: OSM_COPYRIGHT_URL})});
  }
  const region = has('world') ? undefined : JAPAN;
  const area = box && {
    west: box[0],
    south: box[1],
    east: box[2],
    north: box[3],
  };
  const middle =
    has('opaque') || has('whole') ? middleTile(entry, area) : undefined;
  const bulk = entry.bulk ?? provider?.bulk ?? 'unknown';
  return {
    id,
    name: {en, ja},
    category,
    kind: 'raster',
    tileUrlTemplate:
      entry.address ?? `${provider?.address}${path}/{z}/{x}/{y}.${format}`,
    isTms: provider?.isTms,
    minZoom: entry.zooms[0],
    maxZoom: entry.zooms[1],
    bounds: area ?? region,
    boundedFromZoom: has('worldOverview') ? WORLD_OVERVIEW_ZOOM + 1 : undefined,
    probe: probe ? {z: probe[0], x: probe[1], y: probe[2]} : middle,
    ...TERMS[bulk as keyof typeof TERMS],
    requiresUnlock: false,
    supports3d: !has('flatOnly'),
    isOverlay: !has('opaque'),
    hasTrails: has('trails'),
    hasContours: has('contours') || category === 'old_map',
    attribution: credits.map(({text}) => text).join('; '),
    credits,
    legendUrl: entry.legend,
  } satisfies MapLayer;
};

/** Our own cartography. It shares its stored tiles with peaks and buildings. */
export const TRAIL_MAP: MapLayer = {
  ...OPEN_FREE_MAP,
  name: {en: 'Trails and names', ja: '登山道と地名'},
  category: 'base',
  // The terms allow an area that the user asks for, but nothing around it.
  keeping: 'download',
  requiresUnlock: false,
  supports3d: true,
  isOverlay: true,
  credits: [{text: OPEN_FREE_MAP.attribution, url: OSM_COPYRIGHT_URL}],
};

export const CATALOGUE: readonly MapLayer[] = [
  TRAIL_MAP,
  ...LAYER_CATEGORIES.flatMap(category =>
    Object.entries(ENTRIES[category] ?? {}).map(([id, entry]) =>
      layerOf(id, category, entry),
    ),
  ),
];

const BY_ID = new Map(CATALOGUE.map(layer => [layer.id, layer]));

export const catalogueLayer = (id: string) => BY_ID.get(id);
