import {
  fitStops,
  heightRangeIn,
  SPECTRUM,
  type View,
} from '@/model/palette/stops';
import type {Palette} from '@/model/relief/types';
import {elevation} from '@/runtime/elevation';
import {records} from '@/runtime/records';
import {newId} from '@/services/ids/newId';
import {store} from '@/store';
import {changeTerrain} from '@/store/terrainSlice';
import {i18n} from '@/translations/i18n';

const ANY_RANGE = {lowM: 0, highM: 600};

/** The saved palette, or a new one that suits the view. */
export const openPalette = async (id: string | undefined, view: View) => {
  const saved = await records.palettes();
  const found = saved.find(palette => palette.id === id);
  if (found) return {palette: found, isNew: false};
  const range = await heightRangeIn(elevation, view, {storedOnly: true});
  const palette: Palette = {
    id: newId(),
    name: i18n.t('terrain.palette.default_name', {number: saved.length + 1}),
    stops: fitStops(SPECTRUM, range ?? ANY_RANGE, false),
    isBanded: false,
  };
  return {palette, isNew: true};
};

/** The map shows it from then on. */
export const savePalette = async (palette: Palette) => {
  await records.apply({palettes: [palette]});
  store.dispatch(changeTerrain({palette}));
};

export const deletePalette = async (id: string) => {
  await records.apply({remove: [id]});
  if (store.getState().terrain.palette?.id === id) {
    store.dispatch(changeTerrain({palette: null}));
  }
};
