import {useRef} from 'react';
import {StyleSheet, View, type GestureResponderEvent} from 'react-native';

import type {LatLon} from '@/model/geo/types';
import type {Viewport} from '@/model/scene/types';
import {offsetInView, placeInView} from '@/model/scene/viewOffset';
import {TOUCH_TARGET} from '@/theme';

/** A finger that moves less, in screen points, has only touched the pin. */
const SLOP = 3;

type Props = {
  label: string;
  pin: LatLon;
  viewport: Viewport;
  onDrag: (place: LatLon) => void;
  /** With no place if the pin was not moved after all. */
  onDrop: (place?: LatLon) => void;
};

/** An unseen grip over a pin that the map draws, so dragging needs nothing of either engine. */
export const PinHandle = ({label, pin, viewport, onDrag, onDrop}: Props) => {
  const grip = useRef<{x: number; y: number; place?: LatLon}>({x: 0, y: 0});
  const {right, up} = offsetInView(viewport, pin);
  const follow = ({nativeEvent: {pageX, pageY}}: GestureResponderEvent) => {
    const [x, y] = [pageX - grip.current.x, pageY - grip.current.y];
    if (!grip.current.place && Math.hypot(x, y) < SLOP) return;
    const within = (offset: number, side: number) =>
      Math.max(1 - side / 2, Math.min(side / 2 - 1, offset));
    grip.current.place = placeInView(viewport, {
      right: within(right + x, viewport.width),
      up: within(up - y, viewport.height),
    });
    onDrag(grip.current.place);
  };
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      testID="pin"
      style={[
        styles.handle,
        {
          left: (viewport.width - TOUCH_TARGET) / 2 + right,
          top: (viewport.height - TOUCH_TARGET) / 2 - up,
        },
      ]}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={({nativeEvent: {pageX, pageY}}) => {
        grip.current = {x: pageX, y: pageY};
      }}
      onResponderMove={follow}
      onResponderRelease={() => onDrop(grip.current.place)}
      onResponderTerminate={() => onDrop()}
    />
  );
};

const styles = StyleSheet.create({
  handle: {
    position: 'absolute',
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    borderRadius: TOUCH_TARGET / 2,
    userSelect: 'none',
    cursor: 'pointer',
  },
});
