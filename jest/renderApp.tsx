import {View} from 'react-native';

import {act, configure, render, screen} from '@testing-library/react-native';

import {App} from '@/app/App';
import {startLanguage} from '@/runtime/language';
import {startStatus} from '@/runtime/status';
import {startTrip} from '@/runtime/trip';
import {store} from '@/store';
import {changeSettings} from '@/store/settingsSlice';
import {SCREEN} from '@testing/fakeMapEngine';

configure({asyncUtilTimeout: 40_000});

let hasStarted = false;

/** The whole app as a phone starts it, on the libraries' fakes. */
export const renderApp = async (settings = {}) => {
  store.dispatch(changeSettings({isOnboarded: true, ...settings}));
  if (!hasStarted)
    [startLanguage, startStatus, startTrip].forEach(start => start());
  hasStarted = true;
  render(<App />);
  await act(async () => {});
};

/** Jest lays nothing out, so maps and charts wait for this. */
export const layOut = () =>
  act(async () => {
    for (const view of screen.UNSAFE_queryAllByType(View)) {
      view.props.onLayout?.({
        persist() {},
        nativeEvent: {layout: {x: 0, y: 0, ...SCREEN}},
      });
    }
  });
