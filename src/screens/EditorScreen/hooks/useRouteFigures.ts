import {useMemo} from 'react';

import {useLineProfile} from '@/hooks/useLineProfile';
import {itemOf, type Draft} from '@/model/records/draft';
import {waypointsIn} from '@/model/records/waypoints';
import {steepStretches} from '@/model/routing/steep';

/** What the route being edited will cost. It is all empty for any other item. */
export const useRouteFigures = (draft: Draft) => {
  const {item, paths} = draft;
  const route = useMemo(() => {
    const drawn = item.kind === 'route' && itemOf({item, paths});
    return drawn && drawn.kind === 'route' && drawn.points.length > 1
      ? drawn
      : undefined;
  }, [item, paths]);
  const {profile} = useLineProfile(route);
  const shown = route && profile;
  return {
    profile: shown,
    steep: useMemo(() => (shown ? steepStretches(shown) : []), [shown]),
    legKinds: new Set(waypointsIn(draft).map(({leg}) => leg?.kind)),
  };
};

export type RouteFigures = ReturnType<typeof useRouteFigures>;
