import {useTranslation} from 'react-i18next';

import {MapButton} from '@/components/buttons/MapButton';
import type {MapHandle} from '@/components/map/types';
import {useAppDispatch, useAppSelector} from '@/hooks/useStore';
import {useTripActions} from '@/hooks/useTrip';
import {useFollowing} from '@/screens/MapScreen/hooks/useFollowing';
import {changeMap} from '@/store/mapSlice';

/**
 * Keeps the position in the middle until the user drags the map. Pressed again,
 * it turns the map with the heading, and then back to north.
 */
export const FollowButton = ({map}: {map: MapHandle | null}) => {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {askForLocation} = useTripActions();
  const hasFix = useAppSelector(state => state.position.fix !== null);
  const isOn = useAppSelector(state => state.map.isFollowing) && hasFix;
  const turns = useAppSelector(state => state.map.turnsWithHeading);
  useFollowing(map);

  const press = () => {
    dispatch(
      changeMap(isOn ? {turnsWithHeading: !turns} : {isFollowing: true}),
    );
    if (!hasFix) askForLocation('whileInUse');
  };

  const icon = turns ? 'explore' : 'my-location';
  return (
    <MapButton
      icon={hasFix ? icon : 'location-searching'}
      label={t(turns ? 'safety.follow_heading' : 'map.follow')}
      isOn={isOn}
      onPress={press}
    />
  );
};
