import {Pressable, StyleSheet, View} from 'react-native';
import {Text} from 'react-native-paper';

import {colors, radii, spacing, TOUCH_TARGET} from '@/theme';

type Props<Value> = {
  label: string;
  /** For options that explain themselves; screen readers still get the label. */
  hidesLabel?: boolean;
  options: readonly {value: Value; label: string}[];
  value: Value;
  onChange: (value: Value) => void;
};

/** One of a few options, as chips that wrap. */
export const Choice = <Value,>(props: Props<Value>) => (
  <View role="radiogroup" aria-label={props.label}>
    {!props.hidesLabel && <Text variant="titleSmall">{props.label}</Text>}
    <View style={styles.options}>
      {props.options.map(({value, label}) => {
        const isChosen = value === props.value;
        return (
          <Pressable
            key={String(value)}
            role="radio"
            aria-label={label}
            aria-checked={isChosen}
            onPress={() => props.onChange(value)}
            style={({pressed}) => [styles.target, pressed && styles.pressed]}>
            <View style={[styles.chip, isChosen && styles.chosenChip]}>
              <Text variant="labelLarge" style={isChosen && styles.chosenLabel}>
                {label}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  </View>
);

const styles = StyleSheet.create({
  options: {flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm},
  target: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    maxWidth: '100%',
    justifyContent: 'center',
  },
  pressed: {opacity: 0.6},
  chip: {
    alignItems: 'center',
    paddingHorizontal: 14,
    paddingVertical: 7,
    borderRadius: radii.round,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  chosenChip: {backgroundColor: colors.primary, borderColor: colors.primary},
  chosenLabel: {color: colors.surface},
});
