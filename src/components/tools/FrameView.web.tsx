import {useEffect, useReducer, useRef} from 'react';

import type {SkPicture} from '@shopify/react-native-skia';

import {useLatest} from '@/hooks/useLatest';
import {openFrameCanvas} from '@/services/drawing/frameCanvas.web';

/** The library's own view keeps its WebGL context and its last frame for good. */
export const FrameView = ({frame}: {frame: SkPicture}) => {
  const holder = useRef<HTMLDivElement>(null);
  const canvas = useRef<ReturnType<typeof openFrameCanvas>>(undefined);
  const latest = useLatest(frame);
  const [losses, countLoss] = useReducer(count => count + 1, 0);

  useEffect(() => {
    const opened = openFrameCanvas(holder.current!, countLoss);
    canvas.current = opened;
    const resizes = new ResizeObserver(() => opened.draw(latest.current));
    resizes.observe(holder.current!);
    return () => {
      resizes.disconnect();
      opened.close();
    };
  }, [latest, losses]);

  useEffect(() => {
    const request = requestAnimationFrame(() =>
      canvas.current?.draw(latest.current),
    );
    return () => cancelAnimationFrame(request);
  }, [latest, frame]);

  return <div ref={holder} style={FILL} />;
};

const FILL = {position: 'absolute', inset: 0} as const;
