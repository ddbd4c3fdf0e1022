import {Children, type PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';

import {spacing, TOUCH_TARGET} from '@/theme';

type Props = PropsWithChildren<{onWrap?: (isWrapped: boolean) => void}>;

/** MapButtons stacked at the top right. They wrap inward on a short map. */
export const MapCorner = ({children, onWrap}: Props) => {
  const columnHeight =
    Children.count(children) * (TOUCH_TARGET + spacing.sm) - spacing.sm;
  return (
    <View
      style={styles.stack}
      onLayout={({nativeEvent}) =>
        onWrap?.(nativeEvent.layout.height < columnHeight)
      }>
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  stack: {
    position: 'absolute',
    top: spacing.sm,
    right: spacing.sm,
    bottom: spacing.lg,
    flexWrap: 'wrap-reverse',
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
});
