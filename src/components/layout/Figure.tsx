import {StyleSheet, View} from 'react-native';
import {Text} from 'react-native-paper';

import {colors} from '@/theme';

type Props = {label: string; value: string; testID?: string};

/** A measured value under its name. Those in a row share its width. */
export const Figure = ({label, value, testID}: Props) => (
  <View accessible aria-label={`${label}: ${value}`} style={styles.figure}>
    <Text variant="labelMedium" style={styles.label}>
      {label}
    </Text>
    <Text variant="titleMedium" style={styles.value} testID={testID}>
      {value}
    </Text>
  </View>
);

const styles = StyleSheet.create({
  figure: {flexGrow: 1, minWidth: 64},
  label: {color: colors.textSecondary, letterSpacing: 0},
  value: {fontVariant: ['tabular-nums']},
});
