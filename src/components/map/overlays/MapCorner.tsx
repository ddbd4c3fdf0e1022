import type {PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';

import {spacing} from '@/theme';

/** MapButtons stacked at the top right. They wrap inward on a short map. */
export const MapCorner = ({children}: PropsWithChildren) => (
  <View style={styles.stack}>{children}</View>
);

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
