import {I18nextProvider} from 'react-i18next';
import {PermissionsAndroid, Platform} from 'react-native';
import {Provider} from 'react-redux';

import {act, fireEvent, render, screen} from '@testing-library/react-native';

import {startTrip, trip} from '@/runtime/trip';
import {TripBanners} from '@/screens/MapScreen/components/trip/TripBanners';
import {TripChips} from '@/screens/MapScreen/components/trip/TripChips';
import {TripTools} from '@/screens/MapScreen/components/trip/TripTools';
import {store} from '@/store';
import {i18n} from '@/translations/i18n';

jest.mock('@react-navigation/native', () => ({useNavigation: () => ({})}));

beforeAll(startTrip);

const renderTools = () =>
  render(
    <Provider store={store}>
      <I18nextProvider i18n={i18n}>
        <TripBanners />
        <TripChips />
        <TripTools />
      </I18nextProvider>
    </Provider>,
  );

it('hides Record and Navigate where the system can tell that there is no GPS', async () => {
  require('expo-location').system.hasGps = false;
  renderTools();
  await act(() => trip.askForLocation('whileInUse'));

  const canTell = Platform.OS === 'android';
  expect(!!screen.queryByText('No GPS on this device')).toBe(canTell);
  for (const name of ['Record', 'Navigate']) {
    expect(!screen.queryByRole('button', {name})).toBe(canTell);
  }
});

it('asks Android 13 to show the notification, and records although it is refused', async () => {
  const request = jest
    .spyOn(PermissionsAndroid, 'request')
    .mockResolvedValue('denied');
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(33);
  require('expo-location').resetSystem();
  await trip.askForLocation('whileInUse');
  renderTools();

  fireEvent.press(screen.getByRole('button', {name: 'Record'}));
  await screen.findByText('Recording', {}, {timeout: 60_000});
  expect(request.mock.calls).toEqual(
    Platform.OS === 'android'
      ? [['android.permission.POST_NOTIFICATIONS']]
      : [],
  );
});
