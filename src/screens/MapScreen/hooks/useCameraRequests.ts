import {useEffect} from 'react';

import {useLinkingURL} from 'expo-linking';

import {useNavigation} from '@react-navigation/native';

import type {MapHandle} from '@/components/map/types';
import {useAppDispatch} from '@/hooks/useStore';
import type {Bounds} from '@/model/geo/types';
import {TERRAIN_ID} from '@/model/layers/catalogue';
import {linkedCamera} from '@/runtime/firstView';
import {chooseBase} from '@/store/layersSlice';
import {changeMap} from '@/store/mapSlice';
import {spacing, TOUCH_TARGET} from '@/theme';

const CLEAR_OF_BUTTONS = TOUCH_TARGET + spacing.lg;

/** Moves the map for links and other screens. */
export const useCameraRequests = (map: MapHandle | null, frame?: Bounds) => {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const url = useLinkingURL();

  useEffect(() => {
    const camera = linkedCamera(url);
    if (!map || !camera) return;
    navigation.navigate('TABS', {screen: 'MAP'});
    dispatch(chooseBase(TERRAIN_ID));
    dispatch(changeMap({isFollowing: false}));
    map.moveTo(camera);
  }, [url, map, navigation, dispatch]);

  useEffect(() => {
    if (!map || !frame) return;
    dispatch(changeMap({isFollowing: false}));
    map.frame(frame, CLEAR_OF_BUTTONS);
  }, [frame, map, dispatch]);
};
