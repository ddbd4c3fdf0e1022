import {
  createSelector,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';

import {CONTOUR_MIN_ZOOM, WALKING_ZOOM} from '@/model/contours/levels';
import {catalogueLayer, TERRAIN_ID, TRAILS_ID} from '@/model/layers/catalogue';
import {fitPalette, hasDrifted, type HeightRange} from '@/model/palette/stops';
import {
  DEFAULT_LOOK,
  type Palette,
  type TerrainLook,
  type TerrainStyle,
} from '@/model/relief/types';
import {tileZoomOf} from '@/model/scene/rasterScene';
import type {AppState} from '@/store';
import {selectIsLocked} from '@/store/entitlementSlice';

type TerrainState = {
  style: TerrainStyle;
  detail: number;
  /** A copy of the saved one, so that the map need not wait for the database. */
  palette: Palette | null;
  refitsPalette: boolean;
  /** The heights in view when the palette was last refitted. */
  fittedRange: HeightRange | null;
  /** The user's choice. With neither, contours follow the map and its zoom. */
  showsContours: boolean;
  hidesContours: boolean;
  showsMeshes: boolean;
};

const initialState: TerrainState = {
  style: 'standard',
  detail: DEFAULT_LOOK.detail,
  palette: null,
  refitsPalette: false,
  fittedRange: null,
  showsContours: false,
  hidesContours: false,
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
    seeHeights: (state, {payload}: PayloadAction<HeightRange>) => {
      if (!state.fittedRange || hasDrifted(state.fittedRange, payload)) {
        state.fittedRange = payload;
      }
    },
    chooseContours: (state, {payload}: PayloadAction<boolean>) => {
      state.showsContours = payload;
      state.hidesContours = !payload;
    },
  },
});

export const {changeTerrain, chooseContours, seeHeights} = terrainSlice.actions;

/** Its switch is among the terrain map's controls, so it goes when they do. */
export const selectShowsMeshes = ({terrain, layers}: AppState) =>
  terrain.showsMeshes && layers.baseId === TERRAIN_ID;

/** The first tile zoom that has contours; Infinity for none. */
export const selectContourZoom = (state: AppState) => {
  const {terrain, layers} = state;
  if (terrain.showsContours) return CONTOUR_MIN_ZOOM;
  if (
    terrain.hidesContours ||
    layers.baseId !== TERRAIN_ID ||
    catalogueLayer(layers.terrainMapId ?? '')?.hasContours
  ) {
    return Infinity;
  }
  // The plain hillshade has no tint, so contours tell the heights.
  return selectIsLocked(state, 'terrain') ? CONTOUR_MIN_ZOOM : WALKING_ZOOM;
};

/** What the switches show: the user's choice, or else what is on the map. */
export const selectShowsContours = (state: AppState) =>
  state.terrain.showsContours ||
  tileZoomOf(state.map.camera?.zoom ?? WALKING_ZOOM) >=
    selectContourZoom(state);

/** They cost least in the terrain's own tiles, but an overlay would cover them there. */
export const selectAreContoursInTerrain = ({layers}: AppState) =>
  layers.baseId === TERRAIN_ID &&
  layers.overlays.every(({id}) => id === TRAILS_ID);

export const selectRefitsPalette = (state: AppState) => {
  const {refitsPalette, palette, style} = state.terrain;
  return (
    refitsPalette &&
    !!palette &&
    style !== 'slope' &&
    state.layers.baseId === TERRAIN_ID &&
    !selectIsLocked(state, 'terrain')
  );
};

const selectPalette = createSelector(
  ({terrain}: AppState) => terrain.palette,
  ({terrain}: AppState) => (terrain.refitsPalette ? terrain.fittedRange : null),
  (palette, range) => (palette && range ? fitPalette(palette, range) : palette),
);

/** The user's choice, or the plain hillshade while the terrain map is locked. */
export const selectTerrainLook = createSelector(
  (state: AppState) => selectIsLocked(state, 'terrain'),
  (state: AppState) => state.terrain.style,
  (state: AppState) => state.terrain.detail,
  selectPalette,
  (state: AppState) =>
    selectAreContoursInTerrain(state) ? selectContourZoom(state) : Infinity,
  (isLocked, style, detail, palette, contoursFromZoom): TerrainLook => ({
    ...(isLocked ? LOCKED_LOOK : {style, detail, palette}),
    contoursFromZoom,
  }),
);
