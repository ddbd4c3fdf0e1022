import type {PropsWithChildren} from 'react';
import {I18nextProvider} from 'react-i18next';
import {Provider} from 'react-redux';

import {act, renderHook} from '@testing-library/react-native';

import {declinationDeg} from '@/model/geo/declination';
import {useGaze} from '@/screens/PanoramaScreen/hooks/useGaze';
import {store} from '@/store';
import {changeStatus} from '@/store/statusSlice';
import {i18n} from '@/translations/i18n';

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
