import {AppState} from 'react-native';

import {watchConnection} from '@/services/network/watchConnection';
import {store} from '@/store';
import {changeStatus} from '@/store/statusSlice';

const reportForeground = (state: string) =>
  void store.dispatch(changeStatus({isForeground: state !== 'background'}));

export const startStatus = () => {
  watchConnection(connection => store.dispatch(changeStatus(connection)));
  AppState.addEventListener('change', reportForeground);
  reportForeground(AppState.currentState);
};
