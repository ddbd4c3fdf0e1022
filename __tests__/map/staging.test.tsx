import {createRef} from 'react';
import {I18nextProvider} from 'react-i18next';

import {fakeDisk} from 'expo-file-system';

import {account} from '@rnmapbox/maps';
import {whenSkiaIsReady} from '@shopify/react-native-skia';
import {act, render, screen, waitFor} from '@testing-library/react-native';

import {MapView} from '@/components/map/MapView';
import {config} from '@/config';
import {tileKey} from '@/model/geo/mercator';
import {positionScene} from '@/model/scene/positionScene';
import {composeScene} from '@/model/scene/style';
import {pictureWidth} from '@/model/tiles/contents';
import {PLACE_ICON_NAMES, SIGN_PREFIX} from '@/model/trails/icons';
import {TRAIL_PRESS_LAYERS, trailScene} from '@/model/trails/trailScene';
import {trailTiles} from '@/model/trails/trailTiles';
import {store} from '@/store';
import {changeStatus} from '@/store/statusSlice';
import {i18n} from '@/translations/i18n';
import {FakeMapEngine, SCREEN} from '@testing/fakeMapEngine';

const START = {lat: 35.6, lon: 139.2, zoom: 13, bearing: 0, pitch: 0};
const PATIENT = {timeout: 30_000};

/** Each tile's "file" says who painted it, and where. */
const layerScene = (id: string, word = () => id, type = 'raster'): any => ({
  sources: {
    base: {
      type,
      painter: {
        id,
        minZoom: 0,
        maxZoom: 18,
        isOpaque: true,
        paint: async tile => ({
          state: word() === 'blurred' ? 'standIn' : 'complete',
          picture: {
            kind: 'encoded',
            bytes: Buffer.from(`${word()} ${tileKey(tile)}`),
          },
        }),
      },
    },
  },
  layers: type === 'raster' ? [{id: 'base', type, source: 'base'}] : [],
});

const mapWith = (scene, extra = {}) => (
  <I18nextProvider i18n={i18n}>
    <MapView
      ref={createRef()}
      scene={scene}
      size={SCREEN}
      isShown
      initialCamera={START}
      onMove={() => {}}
      onRest={() => {}}
      {...extra}
    />
  </I18nextProvider>
);

beforeAll(whenSkiaIsReady);

const engine = () => FakeMapEngine.open[0];
const stagedTiles = () =>
  [...fakeDisk.files.keys()].filter(uri => /\d\.png$/.test(uri));

const expectToShow = (word: string) =>
  waitFor(() => {
    const tiles = engine().tilesInView();
    expect(
      tiles.map(tile => String(Buffer.from(engine().shown(tile) ?? []))),
    ).toEqual(tiles.map(tile => `${word} ${tileKey(tile)}`));
    expect(engine().layers.filter(({type}) => type === 'raster')).toHaveLength(
      1,
    );
  }, PATIENT);

test('tiles show after a jump that the engine saw before they were written', async () => {
  render(mapWith(layerScene('first')));
  await expectToShow('first');
  act(() => engine().move({lat: 47.3, lon: 11.4, zoom: 9.6}));
  expect(engine().shown(engine().tilesInView()[0])).toBeUndefined();
  await expectToShow('first');
  expect(account).toEqual({token: 'pk.test', sendsTelemetry: false});
});

test('a new painter replaces the old under the same overlays, and its files go', async () => {
  const dot = positionScene({...START, time: 0, accuracyM: 9}, 90, 13);
  render(mapWith(composeScene([layerScene('first'), dot])));
  await expectToShow('first');
  screen.rerender(mapWith(composeScene([layerScene('second'), dot])));
  expect(engine().shown(engine().tilesInView()[0])).toBeDefined();
  await expectToShow('second');
  expect(
    engine()
      .layers.filter(({source}) => source)
      .map(({type}) => type),
  ).toEqual(['raster', 'fill', 'fill', 'circle']);
  screen.unmount();
  await waitFor(() => expect(stagedTiles()).toEqual([]), PATIENT);
});

test('an enlarged tile heals when the signal returns', async () => {
  let word = 'blurred';
  render(mapWith(layerScene('map', () => word)));
  await expectToShow('blurred');
  word = 'sharp';
  act(() => void store.dispatch(changeStatus({isOnline: true})));
  await expectToShow('sharp');
});

test('3D ground takes new heights and a new stretch without falling flat', async () => {
  const ground = layerScene('ground', undefined, 'raster-dem');
  const stretched = exaggeration =>
    mapWith({...ground, terrain: {source: 'base', exaggeration}});
  const expectHeights = () =>
    waitFor(() => {
      const {answers} = engine().sources.get(engine().terrain!)!;
      const lacking = engine()
        .tilesInView()
        .filter(tile => !answers.get(tileKey(tile)));
      expect([lacking, engine().isGroundRaised]).toEqual([[], true]);
    }, PATIENT);
  render(stretched(1));
  await expectHeights();
  act(() => engine().move({lat: 47.3, lon: 11.4}));
  await expectHeights();
  screen.rerender(stretched(2));
  act(() => engine().move({lat: 46, lon: 8}));
  await expectHeights();
  expect(engine().groundDrops).toBe(0);
  expect(engine().sources.size).toBeLessThanOrEqual(3);

  screen.rerender(mapWith(layerScene('flat')));
  expect(engine().terrain).toBeUndefined();
});

test('a label keeps every character, or shows a box in its place', async () => {
  render(mapWith(layerScene('first')));
  await expectToShow('first');
  for (const name of [
    '５合目（分岐）',
    '①▲○→★ ㈱〒',
    '宮﨑・霞ヶ浦々ｺｰｽ〜',
    'Pfeishütte Đỉnh Эльбрус Όλυμπος',
    'ดอยอินทนนท์ جبل ყაზბეგი सगरमाथा 한라산',
  ]) {
    expect(engine().lettering(name)).toBe(name);
  }
  expect(engine().lettering('⛺\ufe0f camp 🐻')).toBe('□ camp □');
});

test('the trail map is staged with its signs, heals, and answers a press', async () => {
  let status = 'unreachable';
  const source: any = {
    get: async (_, tile) => ({status, bytes: Buffer.from(tileKey(tile))}),
  };
  const look = {language: 'en', units: 'metric', opacity: 1} as const;
  const onPress = jest.fn();
  render(
    mapWith(trailScene(trailTiles(source), look), {
      initialCamera: {...START, zoom: 16.5},
      pressableLayerIds: TRAIL_PRESS_LAYERS,
      onPress,
    }),
  );
  const expectTiles = textOf =>
    waitFor(() => {
      for (const tile of engine().tilesInView(14, true)) {
        const shown = engine().shown(tile, 'line')!;
        expect(String(Buffer.from(shown))).toBe(textOf(tile));
      }
      expect(engine().sources.size).toBe(1);
    }, PATIENT);
  await expectTiles(() => '');
  status = 'found';
  act(() => void store.dispatch(changeStatus({isOnline: false})));
  act(() => void store.dispatch(changeStatus({isOnline: true})));
  await expectTiles(tileKey);

  await waitFor(() => {
    for (const icon of PLACE_ICON_NAMES) {
      const {url} = engine().images[SIGN_PREFIX + icon];
      expect(pictureWidth(fakeDisk.files.get(url)!)).toBe(60);
    }
  }, PATIENT);

  const geometry = {type: 'Point', coordinates: [139.2, 35.6]};
  engine().pressed.summits = {geometry, properties: {name: 'Top'}};
  engine().props.onPress({
    geometry,
    properties: {screenPointX: 9, screenPointY: 9},
  });
  await waitFor(() => expect(onPress).toHaveBeenCalled(), PATIENT);
  expect(onPress.mock.calls[0][0].features).toMatchObject([
    {
      sourceLayer: 'mountain_peak',
      properties: {name: 'Top'},
      place: {lat: 35.6},
    },
  ]);
});

test('with no token the map says how to set one', async () => {
  jest.replaceProperty(config, 'mapboxToken', undefined);
  render(mapWith(layerScene('first')));
  expect(await screen.findByText(/MAPBOX_TOKEN/, {}, PATIENT)).toBeTruthy();
});
