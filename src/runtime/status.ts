import {AppState} from 'react-native';

import {watchConnection} from '@/services/network/watchConnection';
import {store} from '@/store';
import {changeStatus} from '@/store/statusSlice';

const reportForeground = (state: string) =>
  void store.dispatch(changeStatus({isForeground: state !== 'background'}));

export const startStatus = () => {
  watchConnection(isOnline => store.dispatch(changeStatus({isOnline})));
  AppState.addEventListener('change', reportForeground);
  reportForeground(AppState.currentState);
};
