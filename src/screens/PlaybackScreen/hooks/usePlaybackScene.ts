import {useMemo} from 'react';

import {useItemFeatures} from '@/hooks/scene/useRecordFeatures';
import type {LatLon} from '@/model/geo/types';
import type {MatchedPhoto} from '@/model/playback/timeline';
import {dotScene} from '@/model/scene/featureScene';
import {composeScene} from '@/model/scene/style';
import type {Scene, Viewport} from '@/model/scene/types';
import {colors} from '@/theme';

/** The line, where its photos were taken, and the walker. */
export const usePlaybackScene = (
  id: string,
  viewport: Viewport | null,
  photos: MatchedPhoto[],
  {lat, lon}: LatLon,
): Scene => {
  const line = useItemFeatures(viewport, id);
  const taken = useMemo(() => {
    const places = photos.map(photo => photo.place);
    return dotScene('playback-photos', places, colors.warning, 5);
  }, [photos]);
  return useMemo(() => {
    const walker = dotScene('playback-walker', [{lat, lon}], colors.navy, 9);
    return composeScene([line, taken, walker]);
  }, [line, taken, lat, lon]);
};
