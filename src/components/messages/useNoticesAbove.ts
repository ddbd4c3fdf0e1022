import {useEffect, type RefObject} from 'react';
import type {View} from 'react-native';

import {useAppDispatch} from '@/hooks/useStore';
import type {Size} from '@/model/scene/camera';
import {changeStatus} from '@/store/statusSlice';

/** Keeps notices off the controls under a view, while it has a `size`. */
export const useNoticesAbove = (view: RefObject<View | null>, size?: Size) => {
  const dispatch = useAppDispatch();
  useEffect(() => {
    if (!size) return;
    let isCurrent = true;
    view.current?.measureInWindow((_x, y) => {
      if (isCurrent) dispatch(changeStatus({noticeFloor: y + size.height}));
    });
    return () => {
      isCurrent = false;
      dispatch(changeStatus({noticeFloor: null}));
    };
  }, [dispatch, view, size]);
};
