import {useCallback} from 'react';

import {useAsync} from '@/hooks/useAsync';
import {groundHeightOf, isGroundHeight} from '@/model/records/groundHeight';
import type {Point} from '@/model/records/types';
import {elevation} from '@/runtime/elevation';
import {showError} from '@/runtime/notices';
import {records} from '@/runtime/records';

/** The ground under a point, and the point's height if that is not the ground's. */
export const usePointHeight = (point: Point) => {
  const {lat, lon, ele} = point;
  const {value, isLoading} = useAsync(
    useCallback(
      async job => (await elevation.sample([{lat, lon}], job))[0],
      [lat, lon],
    ),
  );
  // While loading, the value is that of the place before.
  const ground = isLoading ? undefined : value;
  const groundM = groundHeightOf(ground);
  return {
    isLoading,
    ground: groundM === undefined ? undefined : ground,
    ownM: ele === undefined || isGroundHeight(ele, ground) ? undefined : ele,
    takeGroundHeight: () =>
      void records.apply({items: [{...point, ele: groundM}]}).catch(showError),
  };
};
