import {useMemo, useState} from 'react';

import {useDot} from '@/hooks/tools/useDot';
import {useProfile} from '@/hooks/tools/useProfile';
import {useToolWork} from '@/hooks/tools/useToolWork';
import {useUnits} from '@/hooks/useUnits';
import type {Job} from '@/model/async/pacer';
import type {LatLon} from '@/model/geo/types';
import type {Viewport} from '@/model/scene/types';
import {overlayScene} from '@/model/sight/pathScene';
import {
  droneCellM,
  dronePainter,
  flightCeiling,
  readTakeOff,
} from '@/model/simulation/drone';
import {METRES_PER_FOOT} from '@/model/units/format';
import {elevation} from '@/runtime/elevation';

const FIRST_CLEARANCE_M = {metric: 30, imperial: 100 * METRES_PER_FOOT};

/** The path's first place is the take-off point. */
export const useDrone = (
  path: readonly LatLon[],
  viewport: Viewport | undefined,
) => {
  const units = useUnits();
  const [clearanceM, setClearanceM] = useState<number | undefined>(
    FIRST_CLEARANCE_M[units],
  );
  const [start] = path;
  const takeOff = useToolWork(
    useMemo(
      () => (start ? (job: Job) => readTakeOff(elevation, start, job) : null),
      [start],
    ),
  );
  const takeOffM = takeOff.value?.eleM;
  const overlay = useMemo(
    () =>
      takeOffM === undefined || clearanceM === undefined
        ? undefined
        : overlayScene(dronePainter(elevation, takeOffM, clearanceM, units)),
    [takeOffM, clearanceM, units],
  );

  const flight = useProfile(path);
  const profile = flight.value;
  const ceiling = useMemo(
    () =>
      profile && clearanceM !== undefined
        ? flightCeiling(profile, clearanceM)
        : undefined,
    [profile, clearanceM],
  );
  const mark = useDot(profile, ceiling?.alongM);
  const cellM = viewport && droneCellM(viewport);
  return {
    ...{clearanceM, setClearanceM, takeOff, overlay, cellM},
    ...{flight, ceiling, mark},
  };
};
