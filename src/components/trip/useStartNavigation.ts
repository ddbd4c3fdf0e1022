import {useState} from 'react';

import {useNavigation} from '@react-navigation/native';

import {useLocationGate} from '@/components/trip/useLocationGate';
import {useAppDispatch} from '@/hooks/useStore';
import type {NamedPlace} from '@/model/trip/types';
import {showError} from '@/runtime/notices';
import {trip} from '@/runtime/trip';
import {changeMap} from '@/store/mapSlice';

/** Starts guidance and goes to the map. `dialog` must be rendered. */
export const useStartNavigation = () => {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const {withLocation, dialog} = useLocationGate();
  const [isStarting, setStarting] = useState(false);

  const setOff = async (start: () => Promise<unknown>) => {
    setStarting(true);
    await start().finally(() => setStarting(false));
    dispatch(changeMap({isFollowing: true}));
    navigation.navigate('TABS', {screen: 'MAP'}, {pop: true});
  };

  return {
    dialog,
    isStarting,
    navigate: (targetId: string, isReversed = false) =>
      withLocation(() => setOff(() => trip.navigate(targetId, isReversed))),
    navigateToPlace: (place: NamedPlace) =>
      withLocation(() => setOff(() => trip.navigateToPlace(place))),
    simulate: (targetId: string) =>
      setOff(() => trip.simulateWalk(targetId)).catch(showError),
  };
};
