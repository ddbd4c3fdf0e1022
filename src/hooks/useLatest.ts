import {useLayoutEffect, useRef} from 'react';

/** For listeners that outlive the render that made them. */
export const useLatest = <Value>(value: Value) => {
  const latest = useRef(value);
  useLayoutEffect(() => {
    latest.current = value;
  });
  return latest;
};
