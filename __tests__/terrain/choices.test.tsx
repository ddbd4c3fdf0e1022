import {Provider} from 'react-redux';

import {render, screen} from '@testing-library/react-native';

import {PaletteLegend} from '@/components/terrain/PaletteLegend';
import {evenStops, SPECTRUM} from '@/model/palette/stops';
import {createStore, type AppState} from '@/store';
import {changeEntitlement} from '@/store/entitlementSlice';
import {
  changeTerrain,
  chooseContours,
  seeHeights,
  selectContourZoom,
  selectTerrainLook,
} from '@/store/terrainSlice';

const DEFAULTS = createStore().getState();
const storeWith = (layers: Partial<AppState['layers']>) =>
  createStore({layers: {...DEFAULTS.layers, ...layers}});
const PALETTE = {
  id: '',
  name: '',
  isBanded: true,
  stops: evenStops(SPECTRUM, 0, 100, 20),
};

test.each([
  [{}, 14],
  [{terrainMapId: 'osm'}, 14],
  [{terrainMapId: 'gsi-std'}, Infinity],
  [{baseId: 'gsi-std'}, Infinity],
])('with the layers %j, contours start at tile zoom %d', (layers, zoom) => {
  const store = storeWith(layers);
  expect(selectContourZoom(store.getState())).toBe(zoom);
  store.dispatch(chooseContours(true));
  expect(selectContourZoom(store.getState())).toBe(11);
});

test('contours that were switched off stay off after the trial', () => {
  const store = createStore();
  store.dispatch(chooseContours(false));
  store.dispatch(changeEntitlement({access: {kind: 'expired'}}));
  expect(selectTerrainLook(store.getState())).toMatchObject({
    style: 'hillshade',
    contoursFromZoom: Infinity,
  });
});

test('a palette follows the view, but not its every step', () => {
  const store = createStore();
  const look = () => selectTerrainLook(store.getState());
  store.dispatch(changeTerrain({palette: PALETTE, refitsPalette: true}));
  store.dispatch(seeHeights({lowM: 400, highM: 600}));
  const fitted = look();
  expect(fitted.palette!.stops.at(-1)).toEqual({
    ...PALETTE.stops.at(-1),
    eleM: 590,
  });
  store.dispatch(seeHeights({lowM: 410, highM: 615}));
  expect(look()).toBe(fitted);
  store.dispatch(seeHeights({lowM: 500, highM: 700}));
  expect(look().palette!.stops[0].eleM).toBe(500);
  store.dispatch(changeTerrain({refitsPalette: false}));
  expect(look().palette).toEqual(PALETTE);
});

test("a palette's legend follows the units, and labels both ends", () => {
  const store = createStore({
    settings: {...DEFAULTS.settings, units: 'imperial'},
  });
  render(
    <Provider store={store}>
      <PaletteLegend palette={PALETTE} />
    </Provider>,
  );
  expect(screen.getByText('≥ 6,234 ft')).toBeTruthy();
  expect(screen.getByText('< 328 ft')).toBeTruthy();
});
