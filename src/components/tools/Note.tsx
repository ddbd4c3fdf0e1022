import type {PropsWithChildren} from 'react';
import {StyleSheet} from 'react-native';
import {Text} from 'react-native-paper';

import {colors} from '@/theme';

/** Small print under a result. */
export const Note = ({children}: PropsWithChildren) => (
  <Text variant="bodySmall" style={styles.note}>
    {children}
  </Text>
);

const styles = StyleSheet.create({
  note: {color: colors.textSecondary, lineHeight: 16},
});
