import {useCallback, useEffect, useMemo, useRef, useState} from 'react';
import {Linking} from 'react-native';

import {useAppSelector} from '@/hooks/useStore';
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

  // Not on every return: Android's own permission dialog counts as one.
  const isInSettings = useRef(false);
  const isForeground = useAppSelector(state => state.status.isForeground);
  useEffect(() => {
    if (!isForeground || !isInSettings.current) return;
    isInSettings.current = false;
    read();
  }, [isForeground, read]);

  return {
    read,
    openSettings: () => {
      isInSettings.current = true;
      Linking.openSettings().catch(showError);
    },
    access: library?.access,
    photos: useMemo(
      () => matchPhotos(timeline, library?.photos ?? []),
      [timeline, library],
    ),
  };
};
