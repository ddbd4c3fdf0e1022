import {StyleSheet, View} from 'react-native';

import {
  IconButton,
  type IconButtonProps,
} from '@/components/buttons/IconButton';
import {colors, radii} from '@/theme';

type Props = IconButtonProps & {
  fill?: string;
  /** Draws a smaller disc under the same target, to leave the map in view. */
  isSlight?: boolean;
};

export const RoundButton = ({
  fill = colors.text,
  isSlight,
  ...button
}: Props) => (
  <View>
    <View
      style={[styles.disc, isSlight && styles.slight, {backgroundColor: fill}]}
    />
    <IconButton color={colors.surface} {...button} />
  </View>
);

const styles = StyleSheet.create({
  disc: {position: 'absolute', inset: 0, borderRadius: radii.round},
  slight: {inset: 8},
});
