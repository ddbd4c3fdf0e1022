import {useCallback, useEffect, useMemo, useState} from 'react';

import {matchPhotos, spanOf, type Timeline} from '@/model/playback/timeline';
import {showError} from '@/runtime/notices';
import {photoLibrary} from '@/services/photos/photoLibrary';
import type {LibraryPhotos} from '@/services/photos/types';

/** The library's photos that belong to a track. */
export const useTrackPhotos = (timeline: Timeline) => {
  const [library, setLibrary] = useState<LibraryPhotos>();
  const {from, to} = spanOf(timeline);
  const read = useCallback(
    () => void photoLibrary.read({from, to}).then(setLibrary, showError),
    [from, to],
  );
  useEffect(() => {
    if (timeline.isTimed && !photoLibrary.needsPicking) read();
  }, [timeline.isTimed, read]);

  return {
    read,
    access: library?.access,
    photos: useMemo(
      () => matchPhotos(timeline, library?.photos ?? []),
      [timeline, library],
    ),
  };
};
