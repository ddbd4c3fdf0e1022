import {Pressable, StyleSheet, View} from 'react-native';
import {Text} from 'react-native-paper';

import {Icon, type IconName} from '@/components/icons/Icon';
import {radii, spacing} from '@/theme';

/** Brings the chip's 28 points up to a thumb's 48. */
const HIT_SLOP = 10;

type Props = {
  icon: IconName;
  label: string;
  fill: string;
  ink: string;
  onPress?: () => void;
  testID?: string;
};

/** One line over the map. */
export const StatusChip = ({
  icon,
  label,
  fill,
  ink,
  onPress,
  testID,
}: Props) => {
  const chip = (
    <View testID={testID} style={[styles.chip, {backgroundColor: fill}]}>
      <Icon name={icon} size={14} color={ink} />
      <Text variant="labelLarge" style={[styles.label, {color: ink}]}>
        {label}
      </Text>
    </View>
  );
  return onPress ? (
    <Pressable
      role="button"
      aria-label={label}
      hitSlop={HIT_SLOP}
      onPress={onPress}
      style={({pressed}) => [styles.fitted, pressed && styles.pressed]}>
      {chip}
    </Pressable>
  ) : (
    chip
  );
};

const styles = StyleSheet.create({
  chip: {
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.round,
  },
  label: {flexShrink: 1, fontVariant: ['tabular-nums']},
  fitted: {alignSelf: 'flex-start'},
  pressed: {opacity: 0.7},
});
