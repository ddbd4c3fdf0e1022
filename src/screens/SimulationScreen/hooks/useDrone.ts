import {useMemo, useState} from 'react';

import {useProfile} from '@/hooks/tools/useProfile';
import {useToolWork} from '@/hooks/tools/useToolWork';
import type {Job} from '@/model/async/pacer';
import type {LatLon} from '@/model/geo/types';
import type {Viewport} from '@/model/scene/types';
import {placeAlong} from '@/model/sight/course';
import {overlayScene} from '@/model/sight/pathScene';
import {
  droneCellM,
  dronePainter,
  flightCeiling,
  readTakeOff,
} from '@/model/simulation/drone';
import {elevation} from '@/runtime/elevation';
import {colors} from '@/theme';

const FIRST_CLEARANCE_M = 30;

/** The path's first place is the take-off point. */
export const useDrone = (path: LatLon[], viewport: Viewport | undefined) => {
  const [clearanceM, setClearanceM] = useState(FIRST_CLEARANCE_M);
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
      takeOffM === undefined
        ? undefined
        : overlayScene(dronePainter(elevation, takeOffM, clearanceM)),
    [takeOffM, clearanceM],
  );

  const flight = useProfile(path);
  const profile = flight.value;
  const ceiling = useMemo(
    () => profile && flightCeiling(profile, clearanceM),
    [profile, clearanceM],
  );
  const mark = useMemo(
    () =>
      profile &&
      ceiling && {
        ...placeAlong(profile.course, ceiling.alongM),
        label: '',
        color: colors.secondary,
      },
    [profile, ceiling],
  );
  const cellM = viewport && droneCellM(viewport);
  return {
    ...{clearanceM, setClearanceM, takeOff, overlay, cellM},
    ...{flight, ceiling, mark},
  };
};
