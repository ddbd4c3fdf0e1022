import type {PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';

import {spacing} from '@/theme';

export const UNKNOWN_FIGURE = '–';

export const FigureRow = ({children}: PropsWithChildren) => (
  <View style={styles.row}>{children}</View>
);

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
});
