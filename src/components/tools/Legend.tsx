import {StyleSheet, View} from 'react-native';
import {Text} from 'react-native-paper';

import {colors, spacing} from '@/theme';

type Props = {entries: {color: string; label: string}[]};

export const Legend = ({entries}: Props) => (
  <View style={styles.legend}>
    {entries.map(({color, label}) => (
      <View key={label} style={styles.entry}>
        <View style={[styles.swatch, {backgroundColor: color}]} />
        <Text variant="bodySmall">{label}</Text>
      </View>
    ))}
  </View>
);

const styles = StyleSheet.create({
  legend: {flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md},
  entry: {flexDirection: 'row', alignItems: 'center', gap: spacing.xs},
  swatch: {width: 14, height: 14, borderWidth: 1, borderColor: colors.outline},
});
