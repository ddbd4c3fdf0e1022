import {config} from '@/config';
import {catalogueLayer, TRAILS_ID} from '@/model/layers/catalogue';
import {customMapId} from '@/model/layers/customLayer';
import {createArrivals} from '@/model/tiles/arrivals';
import {createTileSource} from '@/model/tiles/createTileSource';
import {createHosts} from '@/model/tiles/hosts';
import {createTileServices} from '@/model/tiles/tileServices';
import type {TileSource} from '@/model/tiles/types';
import {salvageJobs} from '@/persistence/tiles/createJobStore';
import {createTileStore} from '@/persistence/tiles/createTileStore';
import {TILE_MIGRATIONS, TILE_PRAGMAS} from '@/persistence/tiles/schema';
import {customMaps} from '@/runtime/customMaps';
import {openDatabase} from '@/services/database/openDatabase';
import type {Database} from '@/services/database/types';
import {sha256} from '@/services/digest/sha256';
import {openFileStore} from '@/services/files/openFileStore';
import {httpGet} from '@/services/network/httpGet';
import {store, watchState} from '@/store';
import {changeDownloads, noteDamage} from '@/store/downloadsSlice';
import {markUnavailable} from '@/store/layersSlice';

const files = openFileStore('tiles');

/** Beside the tiles, so that the phone's backup leaves out both or neither. */
export const tileDatabase: Database = openDatabase(
  'tiles.db',
  TILE_MIGRATIONS,
  {
    directory: files.directory,
    pragmas: TILE_PRAGMAS,
    salvage: async databases => {
      await salvageJobs(databases);
      tileStore.forgetIndex();
      store.dispatch(noteDamage());
    },
  },
);
export const tileStore = createTileStore(files, tileDatabase, sha256);
const arrivals = createArrivals(isCutOff => {
  if (isCutOff === store.getState().downloads.isCutOff) return;
  store.dispatch(changeDownloads({isCutOff}));
});

export const tiles = createTileSource({
  store: tileStore,
  services: createTileServices(createHosts(httpGet), {
    [TRAILS_ID]: config.trailsUrl,
  }),
  arrivals,
  isOnline: () => store.getState().status.isOnline,
  unavailable: {
    has: id => store.getState().layers.unavailableIds.includes(id),
    mark: (id, isUnavailable) => {
      store.dispatch(markUnavailable({id, isUnavailable}));
      arrivals.announce();
    },
  },
});

export const tileSource: TileSource = {
  get: (set, tile, request) => {
    const mapId = customMapId(set.id);
    return mapId ? customMaps.tile(mapId, tile) : tiles.get(set, tile, request);
  },
  discard: tiles.discard,
};

/** Called when tiles that were unreachable may now be had; returns the way to stop. */
export const onTilesMayHaveArrived = arrivals.listen;

/** Clears the mark of each unavailable layer that is serving again. */
export const recheckUnavailableLayers = () => {
  for (const id of store.getState().layers.unavailableIds) {
    const layer = catalogueLayer(id);
    if (layer) void tiles.checkService(layer);
  }
};

watchState(
  ({status}) => status.isOnline && status.isForeground,
  isActive => {
    if (!isActive) return;
    arrivals.announce();
    recheckUnavailableLayers();
  },
);
