import {useCallback, useEffect, useMemo, useRef, useState} from 'react';
import {Linking} from 'react-native';

import {useStored} from '@/hooks/useRecords';
import {useAppSelector} from '@/hooks/useStore';
import {
  countInPauses,
  matchPhotos,
  spanOf,
  withoutCopies,
  type TimedPhoto,
  type Timeline,
} from '@/model/playback/timeline';
import {showError} from '@/runtime/notices';
import {photoFiles, records} from '@/runtime/records';
import {photoLibrary} from '@/services/photos/photoLibrary';
import {pickPhotos} from '@/services/photos/pickPhotos';
import type {LibraryPhotos} from '@/services/photos/types';

/** A photo taken with the app's camera is in no library. */
const readAttached = async (from: number, to: number) => {
  const during = (await records.photos()).filter(
    ({takenAt = NaN}) => takenAt >= from && takenAt <= to,
  );
  const found = await Promise.allSettled(
    during.map(async ({path, takenAt}) => ({
      takenAt,
      uri: await photoFiles.uri(path),
    })),
  );
  return found.flatMap(each => (each.status === 'fulfilled' ? each.value : []));
};

/** The photos that belong to a track, from the library, the picker and points. */
export const useTrackPhotos = (timeline: Timeline) => {
  const [library, setLibrary] = useState<LibraryPhotos>();
  const [picked, setPicked] = useState<TimedPhoto[]>();
  const {from, to} = spanOf(timeline);
  const {value: attached} = useStored(
    useCallback(() => readAttached(from, to), [from, to]),
  );
  const read = useCallback(
    () => void photoLibrary.read({from, to}).then(setLibrary, showError),
    [from, to],
  );
  useEffect(() => {
    if (timeline.isTimed) read();
  }, [timeline.isTimed, read]);

  // Not on every return: Android's own permission dialog counts as one.
  const isInSettings = useRef(false);
  const isForeground = useAppSelector(state => state.status.isForeground);
  useEffect(() => {
    if (!isForeground || !isInSettings.current) return;
    isInSettings.current = false;
    read();
  }, [isForeground, read]);

  return {
    /** The system's picker needs no permission. */
    pick: () =>
      void pickPhotos('library').then(
        more =>
          more.length > 0 && setPicked(old => withoutCopies(more, old ?? [])),
        showError,
      ),
    hasPicked: !!picked,
    openSettings: () => {
      isInSettings.current = true;
      Linking.openSettings().catch(showError);
    },
    access: library?.access,
    ...useMemo(() => {
      const all = withoutCopies(
        withoutCopies(library?.photos ?? [], picked ?? []),
        attached ?? [],
      );
      return {
        photos: matchPhotos(timeline, all),
        inPauses: countInPauses(timeline, all),
      };
    }, [timeline, library, picked, attached]),
  };
};
