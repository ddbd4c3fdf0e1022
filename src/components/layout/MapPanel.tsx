import type {PropsWithChildren} from 'react';
import {ScrollView, StyleSheet} from 'react-native';

import {colors, spacing} from '@/theme';

/** Controls docked under a map. It scrolls before it takes over the screen. */
export const MapPanel = ({children}: PropsWithChildren) => (
  <ScrollView
    keyboardShouldPersistTaps="handled"
    style={styles.panel}
    contentContainerStyle={styles.content}>
    {children}
  </ScrollView>
);

const styles = StyleSheet.create({
  panel: {
    flexGrow: 0,
    flexShrink: 0,
    maxHeight: '55%',
    backgroundColor: colors.surface,
    borderTopWidth: 1,
    borderColor: colors.divider,
  },
  content: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    gap: spacing.sm,
  },
});
