import {I18nextProvider} from 'react-i18next';
import {Provider} from 'react-redux';

import {act, fireEvent, render, screen} from '@testing-library/react-native';

import {TerrainControls} from '@/components/terrain/TerrainControls';
import {store} from '@/store';
import {changeEntitlement} from '@/store/entitlementSlice';
import {selectShowsContours} from '@/store/terrainSlice';
import {i18n} from '@/translations/i18n';

test('after the trial the unlock is offered in place of styles, and contours stay free', async () => {
  store.dispatch(changeEntitlement({access: {kind: 'expired'}}));
  render(
    <Provider store={store}>
      <I18nextProvider i18n={i18n}>
        <TerrainControls />
      </I18nextProvider>
    </Provider>,
  );
  await act(async () => {});
  for (const label of ['Terrain style', 'Fine detail', 'New palette']) {
    expect(screen.queryByLabelText(label)).toBeNull();
  }
  const before = selectShowsContours(store.getState());
  fireEvent.press(screen.getByLabelText('Contours'));
  expect(selectShowsContours(store.getState())).toBe(!before);
  fireEvent.press(screen.getByLabelText('Unlock'));
  expect(store.getState().entitlement.offer).toBe('terrain');
});
