import {Pressable, StyleSheet, View} from 'react-native';
import {Text} from 'react-native-paper';

import {Icon, type IconName} from '@/components/icons/Icon';
import {colors} from '@/theme';

type Props = {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: string;
  disabled?: boolean;
  /** Adds a padlock. The press still comes, to offer the unlock. */
  isLocked?: boolean;
  testID?: string;
};

/** An icon over its label. Those in a row share its width. */
export const ToolbarButton = ({
  icon,
  label,
  onPress,
  color = colors.primaryDark,
  disabled,
  isLocked,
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
    <View>
      <Icon name={icon} color={isLocked ? colors.outline : color} />
      {isLocked && (
        <View style={styles.padlock}>
          <Icon name="lock" size={14} color={colors.secondary} />
        </View>
      )}
    </View>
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
    paddingVertical: 6,
    alignItems: 'center',
  },
  padlock: {position: 'absolute', top: -2, right: -14},
  label: {textAlign: 'center'},
  pressed: {backgroundColor: colors.pressed},
  disabled: {opacity: 0.38},
});
