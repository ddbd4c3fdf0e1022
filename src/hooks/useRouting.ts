import {useEffect, useState} from 'react';

import {useLatest} from '@/hooks/useLatest';
import {useAppSelector} from '@/hooks/useStore';
import type {LatLon} from '@/model/geo/types';
import {legKey, type Leg} from '@/model/records/waypoints';
import type {TrailLeg} from '@/model/routing/router';
import {showError} from '@/runtime/notices';
import {router} from '@/runtime/router';

const NONE: ReadonlyMap<string, TrailLeg> = new Map();

/** Searches the legs one by one, and again once online. Gives the results by `legKey`. */
export const useFoundLegs = (legs: Leg[]) => {
  const isOnline = useAppSelector(state => state.status.isOnline);
  const [results, setResults] = useState({isOnline, found: NONE});
  if (results.isOnline !== isOnline) {
    const kept = [...results.found].filter(
      ([, {kind}]) => kind !== 'notStored',
    );
    setResults({isOnline, found: new Map(kept)});
  }
  const next = legs.find(leg => !results.found.has(legKey(leg)));
  const key = next && legKey(next);
  const latest = useLatest(next);

  useEffect(() => {
    const leg = latest.current;
    if (!key || !leg) return;
    const run = new AbortController();
    const settle = (result: TrailLeg) =>
      setResults(old => ({...old, found: new Map(old.found).set(key, result)}));
    router.findLeg(leg.from, leg.to, run.signal).then(settle, error => {
      if (run.signal.aborted) return;
      showError(error);
      settle({kind: 'noWay'});
    });
    return () => run.abort();
  }, [key, latest]);

  return results.found;
};

/** The nearest place on a way within reach, or else the place itself. */
const snapToTrail = (place: LatLon, reachM: number) =>
  router.snap(place, reachM).then(
    found => found ?? place,
    error => (showError(error), place),
  );

export const useTrailSnap = () => snapToTrail;
