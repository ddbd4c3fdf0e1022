import type {PropsWithChildren} from 'react';
import {I18nextProvider} from 'react-i18next';
import {Provider} from 'react-redux';

import {
  act,
  fireEvent,
  render,
  renderHook,
  screen,
} from '@testing-library/react-native';

import {declinationDeg} from '@/model/geo/declination';
import {Outlook} from '@/screens/PanoramaScreen/components/Outlook';
import {useGaze} from '@/screens/PanoramaScreen/hooks/useGaze';
import {useSky} from '@/screens/PanoramaScreen/hooks/useSky';
import {store} from '@/store';
import {changeStatus} from '@/store/statusSlice';
import {i18n} from '@/translations/i18n';

// Skia's native view cannot mount here; the browser tests draw the ridges.
jest.mock('@/components/tools/ShaderView', () => ({ShaderView: () => null}));

const {fakeMotion} = require('expo-sensors');

const TAKAO = {lat: 35.6252, lon: 139.2436};

const wrapper = ({children}: PropsWithChildren) => (
  <Provider store={store}>
    <I18nextProvider i18n={i18n}>{children}</I18nextProvider>
  </Provider>
);

const follow = async () => {
  const gaze = renderHook(() => useGaze(TAKAO), {wrapper});
  await act(async () => gaze.result.current.toggleFollowing());
  return gaze;
};

test('the view follows the upright phone to a true bearing, and keeps its trim', async () => {
  const {result, unmount} = await follow();
  act(() => fakeMotion.hold(100, 5));
  expect(result.current.direction.bearing).toBeCloseTo(
    100 + declinationDeg(TAKAO),
  );
  expect(result.current.direction.angleDeg).toBeCloseTo(-5);

  act(() => result.current.turn({bearing: 3, angleDeg: 0}));
  act(() => fakeMotion.hold(300, 5));
  const trimmed = 303 + declinationDeg(TAKAO);
  expect(result.current.direction.bearing).toBeCloseTo(trimmed);

  act(() => fakeMotion.hold(20, 85));
  expect(result.current.isHeldUp).toBe(false);
  expect(result.current.direction.bearing).toBeCloseTo(trimmed);
  unmount();
  expect(fakeMotion.isWatched()).toBe(false);
});

test('the sensor rests while the app is in the background', async () => {
  await follow();
  act(() => void store.dispatch(changeStatus({isForeground: false})));
  expect(fakeMotion.isWatched()).toBe(false);
  act(() => void store.dispatch(changeStatus({isForeground: true})));
  expect(fakeMotion.isWatched()).toBe(true);
});

test('a phone with no compass says so', async () => {
  fakeMotion.isAvailable = false;
  const {result} = await follow();
  expect(result.current.isFollowing).toBe(false);
  expect(store.getState().status.notice).toMatch('no compass');
});

test('fingers drag and pinch the view, and the name in the middle is described', async () => {
  const hut = {
    ...{kind: 'point', name: {en: 'Hut', ja: 'Hut'}, isHidden: true},
    ...{bearing: 20, angleDeg: 0, awayM: 1500, eleM: 700},
  };
  const table = {width: 1, rgba: new Uint8Array(8).fill(128)};
  const panorama: any = {sightings: [hut], horizon: {table}};
  const noon = new Date('2026-06-21T12:00+09:00');
  const Lookout = () => (
    <Outlook
      panorama={panorama}
      sky={useSky(TAKAO, noon)}
      gaze={useGaze(TAKAO, panorama)}
    />
  );
  render(<Lookout />, {wrapper});
  const view = screen.getByTestId('panorama');
  fireEvent(view, 'layout', {nativeEvent: {layout: {width: 360, height: 400}}});
  const touch = (phase: string, ...xs: number[]) =>
    act(async () =>
      view.props[phase]({
        nativeEvent: {touches: xs.map(pageX => ({pageX, pageY: 0}))},
      }),
    );
  expect(screen.queryByTestId('panorama-aimed')).toBeNull();

  await touch('onResponderGrant', 200);
  await touch('onResponderMove', 40);
  expect(screen.getByTestId('panorama-bearing')).toHaveTextContent('20.0°');
  expect(screen.getByTestId('panorama-aimed')).toHaveTextContent(
    /Hut.*Out of sight · 1.50 km/,
  );

  // Spreading goes from 8 to 13 points a degree, and does not turn the view.
  await touch('onResponderMove', 100, 200);
  await touch('onResponderMove', 70, 230);
  await touch('onResponderMove', 83, 243);
  expect(screen.getByTestId('panorama-bearing')).toHaveTextContent('19.0°');
});
