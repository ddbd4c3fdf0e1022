import {I18nextProvider} from 'react-i18next';
import {Platform} from 'react-native';
import {Provider} from 'react-redux';

import {act, render, screen} from '@testing-library/react-native';

import {askForLocation} from '@/runtime/position';
import {TripBanners} from '@/screens/MapScreen/components/trip/TripBanners';
import {TripTools} from '@/screens/MapScreen/components/trip/TripTools';
import {store} from '@/store';
import {i18n} from '@/translations/i18n';

jest.mock('@react-navigation/native', () => ({useNavigation: () => ({})}));

it('hides Record and Navigate where the system can tell that there is no GPS', async () => {
  require('expo-location').system.hasGps = false;
  render(
    <Provider store={store}>
      <I18nextProvider i18n={i18n}>
        <TripBanners />
        <TripTools />
      </I18nextProvider>
    </Provider>,
  );
  await act(() => askForLocation('whileInUse'));

  const canTell = Platform.OS === 'android';
  expect(!!screen.queryByText('No GPS on this device')).toBe(canTell);
  for (const name of ['Record', 'Navigate']) {
    expect(!screen.queryByRole('button', {name})).toBe(canTell);
  }
}, 120_000);
