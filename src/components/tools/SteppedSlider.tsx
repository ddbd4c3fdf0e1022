import type {ComponentProps} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {IconButton} from '@/components/buttons/IconButton';
import {Slider} from '@/components/inputs/Slider';

type Props = ComponentProps<typeof Slider> & {step: number};

/** A slider with more steps than a finger can find, and buttons for one step. */
export const SteppedSlider = (props: Props) => {
  const {t} = useTranslation();
  const {label, value, step, min, max, onChange, onRelease} = props;
  const move = onRelease ?? onChange;
  return (
    <View style={styles.row}>
      <View style={styles.slider}>
        <Slider {...props} />
      </View>
      <IconButton
        icon="remove"
        label={t('tools.less', {label})}
        disabled={value <= min}
        onPress={() => move?.(value - step)}
      />
      <IconButton
        icon="add"
        label={t('tools.more', {label})}
        disabled={value >= max}
        onPress={() => move?.(value + step)}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'flex-end', marginRight: -12},
  slider: {flex: 1},
});
