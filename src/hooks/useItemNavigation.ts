import {useMemo} from 'react';

import {useNavigation} from '@react-navigation/native';

import type {ItemSummary} from '@/model/records/types';
import {showError} from '@/runtime/notices';
import {revealItem} from '@/runtime/recordEdits';

const DETAILS = {
  point: 'POINT_DETAIL',
  track: 'TRACK_DETAIL',
  route: 'TRACK_DETAIL',
  shape: 'SHAPE_DETAIL',
} as const;

export const useItemNavigation = () => {
  const navigation = useNavigation();
  return useMemo(
    () => ({
      open: ({id, kind}: Pick<ItemSummary, 'id' | 'kind'>) => {
        if (kind !== 'folder') navigation.navigate(DETAILS[kind], {id});
      },
      edit: (id?: string) => navigation.navigate('EDITOR', {id}),
      showOnMap: (id: string) =>
        void revealItem(id).then(
          frame =>
            navigation.navigate('TABS', {screen: 'MAP', params: {frame}}),
          showError,
        ),
    }),
    [navigation],
  );
};
