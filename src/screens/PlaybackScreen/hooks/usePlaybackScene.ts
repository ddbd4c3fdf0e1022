import {useMemo} from 'react';

import type {Feature} from 'geojson';

import {useItemFeatures} from '@/hooks/scene/useRecordFeatures';
import type {LatLon} from '@/model/geo/types';
import type {MatchedPhoto} from '@/model/playback/timeline';
import {positionOf} from '@/model/records/geometry';
import {sceneOfFeatures} from '@/model/records/recordScene';
import type {Scene, Viewport} from '@/model/scene/types';
import {colors} from '@/theme';

const dots = (id: string, places: LatLon[], color: string, radius: number) =>
  sceneOfFeatures(
    id,
    places.map((place): Feature => ({
      type: 'Feature',
      geometry: {type: 'Point', coordinates: positionOf(place)},
      properties: {},
    })),
    [
      {
        id,
        type: 'circle',
        source: id,
        paint: {
          'circle-color': color,
          'circle-radius': radius,
          'circle-stroke-color': colors.surface,
          'circle-stroke-width': radius / 3,
        },
      },
    ],
  );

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
    return dots('playback-photos', places, colors.warning, 5);
  }, [photos]);
  return useMemo(() => {
    const walker = dots('playback-walker', [{lat, lon}], colors.navy, 9);
    return {
      sources: {...line.sources, ...taken.sources, ...walker.sources},
      layers: [...line.layers, ...taken.layers, ...walker.layers],
    };
  }, [line, taken, lat, lon]);
};
