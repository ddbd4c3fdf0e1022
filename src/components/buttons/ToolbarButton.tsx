import {Pressable, StyleSheet} from 'react-native';
import {Text} from 'react-native-paper';

import {Icon, type IconName} from '@/components/icons/Icon';
import {colors, spacing} from '@/theme';

type Props = {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: string;
  disabled?: boolean;
  testID?: string;
};

/** An icon over its label. Those in a row share its width. */
export const ToolbarButton = ({
  icon,
  label,
  onPress,
  color = colors.primaryDark,
  disabled,
  testID,
}: Props) => (
  <Pressable
    role="button"
    aria-label={label}
    disabled={disabled}
    onPress={() => onPress()}
    testID={testID}
    style={({pressed}) => [
      styles.button,
      pressed && styles.pressed,
      disabled && styles.disabled,
    ]}>
    <Icon name={icon} color={color} />
    <Text
      variant="labelMedium"
      style={styles.label}
      maxFontSizeMultiplier={1.4}>
      {label}
    </Text>
  </Pressable>
);

const styles = StyleSheet.create({
  button: {
    flex: 1,
    minHeight: 52,
    paddingVertical: spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
  },
  label: {textAlign: 'center', letterSpacing: 0},
  pressed: {backgroundColor: colors.pressed},
  disabled: {opacity: 0.38},
});
