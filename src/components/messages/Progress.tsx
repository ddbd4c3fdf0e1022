import {StyleSheet, View} from 'react-native';
import {Text} from 'react-native-paper';

import {colors, radii, spacing} from '@/theme';

type Props = {label: string; /** From 0 to 1. */ share: number};

export const Progress = ({label, share}: Props) => {
  const percent = Math.floor(Math.min(1, share || 0) * 100);
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.progress}>
      <Text>{label}</Text>
      <View style={styles.track}>
        <View style={[styles.done, {width: `${percent}%`}]} />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  progress: {gap: spacing.xs},
  track: {
    borderRadius: radii.round,
    overflow: 'hidden',
    backgroundColor: colors.divider,
  },
  done: {height: 6, backgroundColor: colors.primary},
});
