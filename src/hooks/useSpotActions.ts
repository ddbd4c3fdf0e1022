import {useCallback} from 'react';

import {useHeightWork} from '@/hooks/useHeightWork';
import type {Job} from '@/model/async/pacer';
import type {LatLon} from '@/model/geo/types';
import type {Point} from '@/model/records/types';
import {elevation} from '@/runtime/elevation';
import {showError} from '@/runtime/notices';
import {freshBase, groundHeights, revealItem} from '@/runtime/recordEdits';
import {records} from '@/runtime/records';

type NewPoint = Pick<Point, 'name' | 'lat' | 'lon' | 'ele' | 'symbol'>;

const savePoint = async (point: NewPoint) => {
  const ele = point.ele ?? (await groundHeights([point]))[0];
  const item: Point = {...freshBase(), ...point, kind: 'point', ele};
  await records.apply({items: [item]});
  return (await records.list({ids: [item.id]}))[0];
};

export const useSpotActions = () => ({savePoint, revealItem, showError});

/** NaN where no height is stored, and undefined until that is known. */
export const useGroundHeight = ({lat, lon}: LatLon) => {
  const {value, isStale} = useHeightWork(
    useCallback((job: Job) => elevation.sample([{lat, lon}], job), [lat, lon]),
  );
  return isStale ? undefined : value?.[0].eleM;
};
