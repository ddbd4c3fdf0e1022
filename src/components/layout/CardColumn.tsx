import type {PropsWithChildren} from 'react';
import {ScrollView, StyleSheet} from 'react-native';

import {colors, spacing} from '@/theme';

/** A screen's body made of Cards. */
export const CardColumn = ({children}: PropsWithChildren) => (
  <ScrollView style={styles.ground} contentContainerStyle={styles.column}>
    {children}
  </ScrollView>
);

const styles = StyleSheet.create({
  ground: {backgroundColor: colors.ground},
  column: {width: '100%', maxWidth: 720, alignSelf: 'center', gap: spacing.sm},
});
