import {useRef} from 'react';
import type {GestureResponderEvent} from 'react-native';

/** Two fingers must spread or close by this much for one step of zoom. */
const PINCH_STEP = 1.4;

const handOf = ({nativeEvent: {touches}}: GestureResponderEvent) => {
  const [first, second = first] = touches;
  return {
    fingers: touches.length,
    x: (first.pageX + second.pageX) / 2,
    y: (first.pageY + second.pageY) / 2,
    spread: Math.hypot(first.pageX - second.pageX, first.pageY - second.pageY),
  };
};

/** A view's responder props for dragging, in points, and pinching, in steps. */
export const useDrag = (
  onDrag: (x: number, y: number) => void,
  onPinch: (steps: number) => void,
) => {
  const last = useRef<ReturnType<typeof handOf>>(undefined);
  return {
    onStartShouldSetResponder: () => true,
    onResponderTerminationRequest: () => false,
    onResponderGrant: (event: GestureResponderEvent) => {
      last.current = handOf(event);
    },
    onResponderMove: (event: GestureResponderEvent) => {
      const [before, hand] = [last.current, handOf(event)];
      last.current = hand;
      if (before?.fingers !== hand.fingers) return;
      onDrag(hand.x - before.x, hand.y - before.y);
      const steps = Math.trunc(
        Math.log(hand.spread / before.spread) / Math.log(PINCH_STEP),
      );
      if (steps) onPinch(Math.sign(steps));
      else hand.spread = before.spread;
    },
  };
};
