import {BackHandler, Platform} from 'react-native';

import {act, fireEvent, screen} from '@testing-library/react-native';

import {records} from '@/runtime/records';
import {store} from '@/store';
import {changeMap} from '@/store/mapSlice';
import {aPoint} from '@testing/items';
import {layOut, renderApp} from '@testing/renderApp';

// Shaders are slow on the CPU, and have their own tests.
jest.mock('@/model/staging/cover', () => ({coverOf: () => []}));

const backListeners = new Set<() => unknown>();
jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_, press) => {
  backListeners.add(press as () => unknown);
  return {remove: () => void backListeners.delete(press as () => unknown)};
});
/** Android asks the latest listener first. */
const pressBack = () =>
  act(async () => void [...backListeners].reverse().some(press => press()));

const type = (text: string) => {
  fireEvent(screen.getByTestId('search-field'), 'focus');
  fireEvent.changeText(screen.getByTestId('search-field'), text);
};

test('with no signal, finds a point and coordinates, and backs out step by step', async () => {
  await records.apply({items: [{...aPoint('hut'), name: 'Pfeishütte'}]});
  const camera = {lat: 47.3, lon: 11.4, zoom: 13, bearing: 0, pitch: 0};
  store.dispatch(changeMap({camera}));
  await renderApp();
  await layOut();

  type('pfeishuette');
  fireEvent.press(await screen.findByRole('button', {name: 'Pfeishütte'}));
  expect(screen.getByTestId('spot-card').props['aria-label']).toBe(
    'Pfeishütte',
  );

  type('47,3129 11,3863');
  fireEvent(screen.getByTestId('search-field'), 'submitEditing');
  await screen.findByRole('button', {name: 'Save'});
  expect(screen.getByTestId('spot-card').props['aria-label']).toBe(
    '47.312900, 11.386300',
  );

  const {lat, lon} = store.getState().map.camera!;
  type(`${lat}, ${lon}`);
  await screen.findByText('Coordinates · at the map’s centre');

  type('Kilimanjaro');
  await screen.findByText(/the rest could not be fetched/);
  if (Platform.OS !== 'android') return;
  await pressBack();
  expect(screen.queryByTestId('search-results')).toBeNull();
  expect(screen.queryByTestId('spot-card')).not.toBeNull();
  await pressBack();
  expect(screen.queryByTestId('spot-card')).toBeNull();
});
