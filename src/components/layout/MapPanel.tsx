import {useContext, type PropsWithChildren, type Ref} from 'react';
import {ScrollView, StyleSheet} from 'react-native';

import {IsPanelBeside} from '@/components/layout/MapDock';
import {colors, SIDE_PANEL_WIDTH, spacing} from '@/theme';

/** Controls docked to a map. It scrolls before it takes over the screen. */
export const MapPanel = ({
  children,
  ref,
}: PropsWithChildren<{ref?: Ref<ScrollView>}>) => {
  const isBeside = useContext(IsPanelBeside);
  return (
    <ScrollView
      ref={ref}
      keyboardShouldPersistTaps="handled"
      style={[styles.panel, isBeside ? styles.beside : styles.below]}
      contentContainerStyle={styles.content}>
      {children}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  panel: {
    flexGrow: 0,
    flexShrink: 0,
    backgroundColor: colors.surface,
    borderColor: colors.divider,
  },
  below: {maxHeight: '55%', borderTopWidth: 1},
  beside: {width: SIDE_PANEL_WIDTH, maxWidth: '52%', borderLeftWidth: 1},
  content: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    gap: spacing.sm,
  },
});
