import {useEffect, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {useKeepAwake} from '@/hooks/useKeepAwake';
import {useAppSelector} from '@/hooks/useStore';
import {declinationDeg} from '@/model/geo/declination';
import {wrapDegrees} from '@/model/geo/sphere';
import type {LatLon} from '@/model/geo/types';
import {cameraDirection, isUpright, steady} from '@/model/panorama/attitude';
import {crestDeg} from '@/model/panorama/horizon';
import type {Panorama} from '@/model/panorama/panorama';
import {toCompass, type Direction} from '@/model/panorama/view';
import {showError, showNotice} from '@/runtime/notices';
import {attitudeSensor} from '@/services/attitude/attitudeSensor';

const STEEPEST_DEG = 85;
const NO_TRIM: Direction = {bearing: 0, angleDeg: 0};

export type Gaze = ReturnType<typeof useGaze>;

const turned = (from: Direction, by: Direction): Direction => ({
  bearing: toCompass(from.bearing + by.bearing),
  angleDeg: Math.max(
    -STEEPEST_DEG,
    Math.min(STEEPEST_DEG, from.angleDeg + by.angleDeg),
  ),
});

/** Towards the weightiest peak, or else north. */
const openingOf = (panorama?: Panorama): Direction => {
  const peak = panorama?.sightings.find(({kind}) => kind === 'peak');
  const angleDeg = panorama ? crestDeg(panorama.horizon, 0) : 0;
  return peak ?? {bearing: 0, angleDeg};
};

/** Where the view points. Dragging turns it, or trims the compass that leads it. */
export const useGaze = (place: LatLon, panorama?: Panorama) => {
  const {t} = useTranslation();
  const [chosen, setChosen] = useState<Direction>();
  const [isFollowing, setIsFollowing] = useState(false);
  const [sensed, setSensed] = useState<Direction>();
  const [isHeldUp, setIsHeldUp] = useState(false);
  const [trim, setTrim] = useState(NO_TRIM);
  const isForeground = useAppSelector(state => state.status.isForeground);
  useKeepAwake(isFollowing);

  useEffect(() => {
    if (!isFollowing || !isForeground) return;
    const declination = {bearing: declinationDeg(place), angleDeg: 0};
    return attitudeSensor.watch(attitude => {
      const read = turned(cameraDirection(attitude), declination);
      setIsHeldUp(isUpright(read));
      if (!isUpright(read)) return;
      setSensed(shown => (shown ? steady(shown, read) : read));
    });
  }, [isFollowing, isForeground, place]);

  const opening = useMemo(() => openingOf(panorama), [panorama]);
  const direction = sensed ? turned(sensed, trim) : (chosen ?? opening);
  const lookAt = (to: Direction) => {
    setChosen(turned(to, NO_TRIM));
    setIsFollowing(false);
    setSensed(undefined);
    setIsHeldUp(false);
  };
  const follow = async () => {
    if (await attitudeSensor.ask()) setIsFollowing(true);
    else showNotice(t('tools.panorama.no_compass'));
  };

  return {
    direction,
    isFollowing,
    isHeldUp,
    trimDeg: wrapDegrees(trim.bearing),
    lookAt,
    turn: (by: Direction) =>
      sensed
        ? setTrim(last => turned(last, by))
        : setChosen(last => turned(last ?? opening, by)),
    resetTrim: () => setTrim(NO_TRIM),
    toggleFollowing: () =>
      isFollowing ? lookAt(direction) : void follow().catch(showError),
  };
};
