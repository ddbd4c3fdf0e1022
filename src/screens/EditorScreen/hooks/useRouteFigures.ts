import {useMemo, useState} from 'react';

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
  const legKinds = new Set(waypointsIn(draft).map(({leg}) => leg?.kind));
  const {profile, isLoading} = useLineProfile(route);
  // The last figures stand until the next are whole, so that nothing flickers.
  const isStale = !!route && (isLoading || legKinds.has('pending'));
  const [held, setHeld] = useState(profile);
  const shown = isStale ? held : route && profile;
  if (shown !== held) setHeld(shown);
  return {
    profile: shown,
    isStale,
    steep: useMemo(() => (shown ? steepStretches(shown) : []), [shown]),
    legKinds,
  };
};

export type RouteFigures = ReturnType<typeof useRouteFigures>;
