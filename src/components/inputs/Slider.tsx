import {StyleSheet, View} from 'react-native';
import {Text} from 'react-native-paper';

import NativeSlider from '@react-native-community/slider';

import {colors, TOUCH_TARGET} from '@/theme';

type Props = {
  label: string;
  /** The value in words, shown beside the label. */
  valueText?: string;
  value: number;
  min: number;
  max: number;
  step?: number;
  /** While the thumb moves. */
  onChange?: (value: number) => void;
  onRelease?: (value: number) => void;
  testID?: string;
};

export const Slider = (props: Props) => (
  <View>
    <View style={styles.head}>
      <Text variant="titleSmall" style={styles.label}>
        {props.label}
      </Text>
      <Text style={styles.value}>{props.valueText}</Text>
    </View>
    <NativeSlider
      aria-label={props.label}
      aria-valuenow={props.value}
      aria-valuetext={props.valueText}
      // The library takes 0 for no value, and moves the thumb to the minimum.
      value={props.value || Number.MIN_VALUE}
      minimumValue={props.min}
      maximumValue={props.max}
      step={props.step}
      onValueChange={props.onChange}
      onSlidingComplete={props.onRelease}
      tapToSeek
      minimumTrackTintColor={colors.primary}
      maximumTrackTintColor={colors.textDisabled}
      thumbTintColor={colors.primary}
      testID={props.testID}
      style={styles.slider}
    />
  </View>
);

const styles = StyleSheet.create({
  head: {flexDirection: 'row', alignItems: 'center', marginBottom: -8},
  label: {flex: 1},
  value: {fontVariant: ['tabular-nums']},
  slider: {height: TOUCH_TARGET},
});
