import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {Text} from 'react-native-paper';

import {colors} from '@/theme';

/** Holds "10:23:45". Four fit across a small phone. */
const LEAST_WIDTH = 74;
const UNIT = /^(.*\d)(\s\D+)$/;

type Props = {label: string; value: string; testID?: string};

/** A measured value under its name. Those in a row make equal columns. */
export const Figure = ({label, value, testID}: Props) => {
  const {fontScale} = useWindowDimensions();
  const [, amount = value, unit] = UNIT.exec(value) ?? [];
  return (
    <View
      accessible
      aria-label={`${label}: ${value}`}
      style={[styles.figure, {flexBasis: LEAST_WIDTH * fontScale}]}>
      <Text variant="labelMedium" style={styles.label}>
        {label}
      </Text>
      <Text variant="titleMedium" style={styles.value} testID={testID}>
        {amount}
        {unit && <Text variant="labelMedium">{unit}</Text>}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  figure: {flexGrow: 1, alignSelf: 'stretch', justifyContent: 'space-between'},
  label: {color: colors.textSecondary},
  value: {fontVariant: ['tabular-nums']},
});
