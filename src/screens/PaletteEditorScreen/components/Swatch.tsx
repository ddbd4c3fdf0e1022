import {Pressable, StyleSheet} from 'react-native';

import {colors, radii, TOUCH_TARGET} from '@/theme';

type Props = {
  color: string;
  label: string;
  isChosen?: boolean;
  onPress: () => void;
};

export const Swatch = ({color, label, isChosen, onPress}: Props) => (
  <Pressable
    role={isChosen === undefined ? 'button' : 'radio'}
    aria-label={label}
    aria-checked={isChosen}
    onPress={() => onPress()}
    style={({pressed}) => [
      styles.swatch,
      {backgroundColor: color},
      (isChosen || pressed) && styles.chosen,
    ]}
  />
);

const styles = StyleSheet.create({
  swatch: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  chosen: {borderWidth: 4, borderColor: colors.text},
});
