import {useEffect, useId} from 'react';

import {useAppSelector} from '@/hooks/useStore';
import {holdAwake} from '@/services/screen/holdAwake';

export const useKeepAwake = (isWanted: boolean) => {
  const reason = useId();
  // A browser drops the hold when the page is hidden.
  const isForeground = useAppSelector(state => state.status.isForeground);
  useEffect(() => {
    if (!isWanted || !isForeground) return;
    holdAwake(reason, true);
    return () => holdAwake(reason, false);
  }, [reason, isWanted, isForeground]);
};
