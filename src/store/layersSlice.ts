import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

import {TERRAIN_ID, TRAILS_ID} from '@/model/layers/catalogue';
import type {LayerStack, Overlay} from '@/model/layers/types';

const RECENT_COUNT = 12;
const FIRST_OPACITY = 70;

type LayersState = LayerStack & {
  favouriteIds: string[];
  /** Latest first. */
  recentIds: string[];
  /** Tile sets that have stopped serving. */
  unavailableIds: string[];
  showsStoredAreas: boolean;
};

const initialState: LayersState = {
  baseId: TERRAIN_ID,
  terrainMapId: TRAILS_ID,
  overlays: [],
  favouriteIds: [],
  recentIds: [],
  unavailableIds: [],
  showsStoredAreas: false,
};

const without = (ids: string[], id: string) => ids.filter(each => each !== id);

const noteUse = (state: LayersState, id: string | null) => {
  if (id === null || id === TERRAIN_ID) return;
  state.recentIds = [id, ...without(state.recentIds, id)];
  state.recentIds.splice(RECENT_COUNT);
};

const dropOverlay = (state: LayersState, id: string | null) => {
  state.overlays = state.overlays.filter(overlay => overlay.id !== id);
};

export const layersSlice = createSlice({
  name: 'layers',
  initialState,
  reducers: {
    chooseBase: (state, {payload: id}: PayloadAction<string>) => {
      // The trail map has no ground of its own.
      if (id === TRAILS_ID) state.terrainMapId = id;
      state.baseId = id === TRAILS_ID ? TERRAIN_ID : id;
      dropOverlay(state, id);
      noteUse(state, id);
    },
    combineTerrainWith: (state, {payload}: PayloadAction<string | null>) => {
      state.terrainMapId = payload;
      if (payload === TRAILS_ID) dropOverlay(state, payload);
      noteUse(state, payload);
    },
    addOverlay: (state, {payload: id}: PayloadAction<string>) => {
      if (state.overlays.some(overlay => overlay.id === id)) return;
      state.overlays.push({
        id,
        opacity: id === TRAILS_ID ? 100 : FIRST_OPACITY,
      });
      noteUse(state, id);
    },
    removeOverlay: (state, {payload}: PayloadAction<string>) =>
      dropOverlay(state, payload),
    setOverlayOpacity: (state, {payload}: PayloadAction<Overlay>) => {
      const overlay = state.overlays.find(({id}) => id === payload.id);
      if (overlay) overlay.opacity = payload.opacity;
    },
    /** `by` 1 is one step towards the top. */
    moveOverlay: (
      {overlays},
      {payload}: PayloadAction<{id: string; by: 1 | -1}>,
    ) => {
      const from = overlays.findIndex(({id}) => id === payload.id);
      if (from < 0 || !overlays[from + payload.by]) return;
      overlays.splice(from + payload.by, 0, ...overlays.splice(from, 1));
    },
    toggleFavourite: (state, {payload: id}: PayloadAction<string>) => {
      state.favouriteIds = state.favouriteIds.includes(id)
        ? without(state.favouriteIds, id)
        : [...state.favouriteIds, id];
    },
    /** For a custom map that has been deleted. */
    forgetLayer: (state, {payload: id}: PayloadAction<string>) => {
      if (state.baseId === id) state.baseId = TERRAIN_ID;
      if (state.terrainMapId === id) state.terrainMapId = null;
      dropOverlay(state, id);
      state.favouriteIds = without(state.favouriteIds, id);
      state.recentIds = without(state.recentIds, id);
    },
    markUnavailable: (
      state,
      {payload}: PayloadAction<{id: string; isUnavailable: boolean}>,
    ) => {
      state.unavailableIds = without(state.unavailableIds, payload.id);
      if (payload.isUnavailable) state.unavailableIds.push(payload.id);
    },
    showStoredAreas: (state, {payload}: PayloadAction<boolean>) => {
      state.showsStoredAreas = payload;
    },
  },
});

export const {
  addOverlay,
  chooseBase,
  combineTerrainWith,
  forgetLayer,
  markUnavailable,
  moveOverlay,
  removeOverlay,
  setOverlayOpacity,
  showStoredAreas,
  toggleFavourite,
} = layersSlice.actions;
