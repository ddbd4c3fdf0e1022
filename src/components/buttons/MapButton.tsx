import {StyleSheet, View} from 'react-native';

import {
  IconButton,
  type IconButtonProps,
} from '@/components/buttons/IconButton';
import {colors, radii} from '@/theme';

/** A white circle that floats over the map. */
export const MapButton = (props: IconButtonProps) => (
  <View style={styles.circle}>
    <IconButton {...props} />
  </View>
);

const styles = StyleSheet.create({
  circle: {
    borderRadius: radii.round,
    backgroundColor: colors.surface,
    boxShadow: `0 1px 3px ${colors.scrim}`,
  },
});
