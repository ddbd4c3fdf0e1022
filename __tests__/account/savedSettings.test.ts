import {waitFor} from '@testing-library/react-native';

import {createMemoryServer} from '@/model/backup/memoryServer';
import {NO_STORE} from '@/model/entitlement/billing';
import {catalogueLayer} from '@/model/layers/catalogue';
import type {AppState} from '@/store';
import frozen from '@testing/frozen/settings-1.json';
import {FROZEN_RECORDS} from '@testing/frozenRecords';

type Saved = {[Slice in keyof AppState]?: Partial<AppState[Slice]>};

/** What the frozen values mean, in today's types. */
const MEANT: Saved = {
  settings: {
    isOnboarded: true,
    language: 'ja',
    units: 'imperial',
    offTrackThresholdM: 100,
    isVoiceOn: false,
    keepsScreenAwake: true,
    isBackupOn: false,
  },
  layers: {
    baseId: 'gsi-std',
    terrainMapId: null,
    overlays: [{id: 'terrain', opacity: 40}],
    favouriteIds: ['gsi-std'],
    recentIds: ['gsi-std'],
    unavailableIds: ['gsi-std'],
    showsStoredAreas: true,
  },
  map: {
    camera: {lat: 35.6, lon: 139.2, zoom: 14, bearing: 30, pitch: 0},
    isFollowing: true,
    showsGrid: true,
  },
  terrain: {
    style: 'plains',
    detail: 0.75,
    palette: FROZEN_RECORDS.palettes[0],
    showsContours: true,
    showsMeshes: true,
  },
  entitlement: {access: {kind: 'unlocked'}, tripKeepsMap: true},
  backup: {
    userId: '0f8fad5b-d9cb-469f-a165-70867728950e',
    lastBackupAt: Date.UTC(2027, 0, 2),
  },
};

test("the first release's settings, purchase and backup identity are kept", async () => {
  const {savedValues} = require('react-native-mmkv-storage');
  const {setItemAsync} = require('expo-secure-store');
  for (const [key, value] of Object.entries(frozen.keyValue)) {
    savedValues.set(key, JSON.stringify(value));
  }
  for (const entry of Object.entries(frozen.keychain)) {
    await setItemAsync(...entry);
  }

  // The store reads what was saved as it is first imported.
  const {createStore, store} = require('@/store');
  const {entitlement, startEntitlement} = require('@/runtime/entitlement');
  startEntitlement(NO_STORE);
  require('@/runtime/backup').startBackup(createMemoryServer());

  await waitFor(() => expect(store.getState()).toMatchObject(MEANT));
  // A field that was renamed would be loaded, and then read by nothing.
  for (const [name, defaults] of Object.entries(createStore().getState())) {
    expect(Object.keys(store.getState()[name])).toEqual(
      Object.keys(defaults as object),
    );
  }
  expect(entitlement.firstLaunchAt()).toBe(Date.UTC(2027, 0, 1));
  expect(catalogueLayer(store.getState().layers.baseId)).toBeDefined();
});
