import {useEffect, useState} from 'react';

import {useIsFocused} from '@react-navigation/native';

import {useAppSelector} from '@/hooks/useStore';

const TICK_MS = 100;

export const SPEEDS = [1, 2, 4, 8, 16, 32, 64];

/** Playback's time, from 0 to `lengthMs`. It waits while it cannot be seen. */
export const useClock = (lengthMs: number) => {
  const [elapsedMs, setElapsedMs] = useState(0);
  const [speed, setSpeed] = useState(16);
  const [isStarted, setIsStarted] = useState(false);
  const isFocused = useIsFocused();
  const isForeground = useAppSelector(state => state.status.isForeground);
  const isPlaying = isStarted && elapsedMs < lengthMs;

  useEffect(() => {
    if (!isPlaying || !isFocused || !isForeground) return;
    let lastTick = Date.now();
    const timer = setInterval(() => {
      const stepMs = Math.max(0, Date.now() - lastTick) * speed;
      lastTick = Date.now();
      setElapsedMs(before => Math.min(lengthMs, before + stepMs));
    }, TICK_MS);
    return () => clearInterval(timer);
  }, [isPlaying, isFocused, isForeground, speed, lengthMs]);

  return {
    elapsedMs,
    speed,
    setSpeed,
    isPlaying,
    seek: (toMs: number) => {
      setIsStarted(isPlaying);
      setElapsedMs(toMs);
    },
    toggle: () => {
      if (elapsedMs >= lengthMs) setElapsedMs(0);
      setIsStarted(!isPlaying);
    },
  };
};
