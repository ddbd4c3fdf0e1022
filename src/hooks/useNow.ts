import {useEffect, useState} from 'react';

import {useAppSelector} from '@/hooks/useStore';

/** The time, renewed at this interval while the app is in front. */
export const useNow = (everyMs: number) => {
  const [now, setNow] = useState(Date.now);
  const isForeground = useAppSelector(state => state.status.isForeground);
  useEffect(() => {
    if (!isForeground) return;
    const timer = setInterval(() => setNow(Date.now()), everyMs);
    return () => clearInterval(timer);
  }, [everyMs, isForeground]);
  return now;
};
