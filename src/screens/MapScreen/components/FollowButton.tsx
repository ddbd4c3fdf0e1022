import {useEffect, useRef} from 'react';
import {useTranslation} from 'react-i18next';

import {MapButton} from '@/components/buttons/MapButton';
import type {MapHandle} from '@/components/map/types';
import {useAppDispatch, useAppSelector} from '@/hooks/useStore';
import {useTripActions} from '@/hooks/useTrip';
import {contains} from '@/model/geo/bounds';
import {viewportOf} from '@/model/scene/camera';
import {store} from '@/store';
import {changeMap} from '@/store/mapSlice';

const GLIDE_MS = 300;
const WALKING_ZOOM = 15;
/** Any closer, level ground fills the view and shows no relief. */
const ARRIVAL_ZOOM = 13;
const NEAR = {width: 600, height: 600};

/** Keeps the position in the middle until the user drags the map. */
export const FollowButton = ({map}: {map: MapHandle | null}) => {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {askForLocation} = useTripActions();
  const isFollowing = useAppSelector(state => state.map.isFollowing);
  const hasFix = useAppSelector(state => state.position.fix !== null);
  const fix = useAppSelector(({map, status, position}) =>
    map.isFollowing && status.isForeground ? position.fix : null,
  );

  const trip = useAppSelector(
    ({guidance, recording}) =>
      guidance.current?.targetId ?? !!recording.current,
  );
  const zoomedFor = useRef(trip);

  useEffect(() => {
    const {camera} = store.getState().map;
    if (!fix || !camera || !map) return;
    const {lat, lon} = fix;
    const isSettingOff = !!trip && trip !== zoomedFor.current;
    zoomedFor.current = trip;
    // A glide from afar would draw every tile on the way.
    if (isSettingOff || !contains(viewportOf(camera, NEAR).bounds, fix)) {
      const least = trip ? WALKING_ZOOM : ARRIVAL_ZOOM;
      map.moveTo({lat, lon, zoom: Math.max(camera.zoom, least)});
    } else map.moveTo({lat, lon}, GLIDE_MS);
  }, [map, fix, trip]);

  const toggle = () => {
    dispatch(changeMap({isFollowing: !(isFollowing && hasFix)}));
    if (!hasFix) askForLocation('whileInUse');
  };

  return (
    <MapButton
      icon={hasFix ? 'my-location' : 'location-searching'}
      label={t('map.follow')}
      isOn={isFollowing && hasFix}
      onPress={toggle}
    />
  );
};
