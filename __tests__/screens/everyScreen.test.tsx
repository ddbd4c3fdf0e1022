import {validateStyleMin} from '@maplibre/maplibre-gl-style-spec';
import {act, fireEvent, screen} from '@testing-library/react-native';

import {MapView} from '@/components/map/MapView';
import {BLANK_STYLE, specificationOf} from '@/model/scene/style';
import type {Scene} from '@/model/scene/types';
import {STACK_SCREENS} from '@/navigation/stackScreens';
import {records} from '@/runtime/records';
import {store} from '@/store';
import {changeMap} from '@/store/mapSlice';
import {i18n} from '@/translations/i18n';
import {aPoint, aShape, aTrack} from '@testing/items';
import {layOut, renderApp} from '@testing/renderApp';

// Shaders are slow on the CPU, and have their own tests.
jest.mock('@/model/staging/cover', () => ({coverOf: () => []}));
jest.mock('@/components/tools/ShaderView', () => ({ShaderView: () => null}));

const PARAMS = {
  TRACK_DETAIL: {id: 'walk'},
  PLAYBACK: {id: 'walk'},
  EDITOR: {id: 'walk'},
  POINT_DETAIL: {id: 'hut'},
  SHAPE_DETAIL: {id: 'plot'},
};

const ROUTES = [
  ...['MAP', 'DATA', 'DOWNLOADS', 'SETTINGS'].map(tab => [
    'TABS',
    {screen: tab},
  ]),
  ...Object.keys(STACK_SCREENS)
    .slice(1)
    .map(name => [name, PARAMS[name]]),
];

const styleFaultsOf = ({sources, layers}: Scene) =>
  validateStyleMin({
    ...BLANK_STYLE,
    glyphs: 'file:///{fontstack}/{range}',
    layers,
    sources: Object.fromEntries(
      Object.entries(sources).map(([id, source]) => [
        id,
        specificationOf(source, 'file:///{z}/{x}/{y}'),
      ]),
    ),
  });

const visit = async (name: string, params: unknown) => {
  const [{props}] = screen.UNSAFE_root.findAll(
    node => node.props.navigation?.navigate,
  );
  await act(async () => props.navigation.navigate(name, params));
  await act(() => new Promise(settled => setTimeout(settled, 50)));
  await layOut();
};

beforeAll(async () => {
  const line = {
    type: 'LineString',
    coordinates: [
      [139.24, 35.62],
      [139.25, 35.63],
    ],
  };
  await records.apply({
    items: [aTrack('walk'), aPoint('hut'), aShape('plot', line)],
  });
  const camera = {lat: 35.625, lon: 139.243, zoom: 13, bearing: 0, pitch: 0};
  store.dispatch(changeMap({camera, showsGrid: true}));
});

test.each(ROUTES)('%s %j mounts, with a valid scene', async (name, params) => {
  await renderApp();
  await visit(name, params);
  expect(screen.queryByText(i18n.t('common.errors.screen'))).toBeNull();
  expect(screen.queryAllByRole('button').length).toBeGreaterThan(0);
  const scenes = screen
    .UNSAFE_queryAllByType(MapView)
    .map(({props}) => props.scene);
  expect(scenes.flatMap(styleFaultsOf)).toEqual([]);
});

test('the sheets over the map open, in Japanese too', async () => {
  await renderApp({language: 'ja'});
  await layOut();
  fireEvent.press(screen.getByLabelText('ツール'));
  expect(await screen.findByText('パノラマ')).toBeTruthy();
  fireEvent.press(screen.getByLabelText('レイヤー'));
  expect(await screen.findAllByText('標準地図')).not.toEqual([]);
});

test('onboarding ends on the map', async () => {
  await renderApp({isOnboarded: false, language: 'en'});
  expect(screen.getByText(/carry spare power/)).toBeTruthy();
  for (
    let step = 0;
    step < 3 && screen.queryByTestId('onboarding-continue');
    step++
  ) {
    await act(async () =>
      fireEvent.press(screen.getByTestId('onboarding-continue')),
    );
  }
  expect(await screen.findByLabelText('Tools')).toBeTruthy();
});
