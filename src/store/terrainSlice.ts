import {
  createSelector,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';

import {TERRAIN_ID} from '@/model/layers/catalogue';
import {
  DEFAULT_LOOK,
  type Palette,
  type TerrainLook,
  type TerrainStyle,
} from '@/model/relief/types';
import type {AppState} from '@/store';
import {selectIsLocked} from '@/store/entitlementSlice';

type TerrainState = {
  style: TerrainStyle;
  detail: number;
  /** A copy of the saved one, so that the map need not wait for the database. */
  palette: Palette | null;
  showsContours: boolean;
  showsMeshes: boolean;
};

const initialState: TerrainState = {
  style: 'standard',
  detail: DEFAULT_LOOK.detail,
  palette: null,
  showsContours: false,
  showsMeshes: false,
};

const LOCKED_LOOK: TerrainLook = {...DEFAULT_LOOK, style: 'hillshade'};

export const terrainSlice = createSlice({
  name: 'terrain',
  initialState,
  reducers: {
    changeTerrain: (state, {payload}: PayloadAction<Partial<TerrainState>>) => {
      Object.assign(state, payload);
    },
  },
});

export const {changeTerrain} = terrainSlice.actions;

/** Its switch is among the terrain map's controls, so it goes when they do. */
export const selectShowsMeshes = ({terrain, layers}: AppState) =>
  terrain.showsMeshes && layers.baseId === TERRAIN_ID;

/** The user's choice, or the plain hillshade while the terrain map is locked. */
export const selectTerrainLook = createSelector(
  (state: AppState) => selectIsLocked(state, 'terrain'),
  (state: AppState) => state.terrain.style,
  (state: AppState) => state.terrain.detail,
  (state: AppState) => state.terrain.palette,
  (isLocked, style, detail, palette): TerrainLook =>
    isLocked ? LOCKED_LOOK : {style, detail, palette},
);
