import {createRef} from 'react';
import {I18nextProvider} from 'react-i18next';

import {fakeDisk} from 'expo-file-system';

import {account} from '@rnmapbox/maps';
import {act, render, screen, waitFor} from '@testing-library/react-native';

import {MapView} from '@/components/map/MapView';
import {config} from '@/config';
import {tileKey} from '@/model/geo/mercator';
import {positionScene} from '@/model/scene/positionScene';
import {composeScene} from '@/model/scene/style';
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

test('terrain follows the newest source of heights', async () => {
  const terrain = {source: 'base', exaggeration: 1};
  render(mapWith({...layerScene('ground', undefined, 'raster-dem'), terrain}));
  await waitFor(() => {
    const {answers} = engine().sources.get(engine().terrain!)!;
    expect([...answers.values()].map(Boolean)).toEqual(
      engine()
        .tilesInView()
        .map(() => true),
    );
  }, PATIENT);
});

test('every range of glyphs is a file, so that no label can stall a source', async () => {
  render(mapWith(layerScene('first')));
  await expectToShow('first');
  const sizeOf = range =>
    fakeDisk.files.get(
      engine()
        .glyphs.replace('{fontstack}', 'NotoSans')
        .replace('{range}', range),
    )?.length;
  expect(sizeOf('0-255')).toBeGreaterThan(1000);
  expect(sizeOf('65280-65535')).toBe(0);
});

test('with no token the map says how to set one', async () => {
  jest.replaceProperty(config, 'mapboxToken', undefined);
  render(mapWith(layerScene('first')));
  expect(await screen.findByText(/MAPBOX_TOKEN/, {}, PATIENT)).toBeTruthy();
});
