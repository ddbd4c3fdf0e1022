import {createContext, useContext} from 'react';
import {Pressable, StyleSheet} from 'react-native';

import {Icon, type IconName} from '@/components/icons/Icon';
import {colors, radii, TOUCH_TARGET} from '@/theme';

/** The app bar sets this, so that its buttons show on green. */
export const IconColor = createContext<string>(colors.textSecondary);

export type IconButtonProps = {
  icon: IconName;
  label: string;
  onPress: () => void;
  disabled?: boolean;
  /** For a button that toggles. */
  isOn?: boolean;
  color?: string;
  testID?: string;
};

export const IconButton = ({
  icon,
  label,
  onPress,
  disabled,
  isOn,
  color,
  testID,
}: IconButtonProps) => {
  const inherited = useContext(IconColor);
  return (
    <Pressable
      role={isOn === undefined ? 'button' : 'switch'}
      aria-label={label}
      aria-checked={isOn}
      disabled={disabled}
      onPress={() => onPress()}
      testID={testID}
      style={({pressed}) => [
        styles.button,
        isOn && styles.on,
        pressed && (isOn ? styles.pressedOn : styles.pressed),
        disabled && styles.disabled,
      ]}>
      <Icon name={icon} color={isOn ? colors.surface : (color ?? inherited)} />
    </Pressable>
  );
};

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    borderRadius: radii.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
  on: {backgroundColor: colors.primary},
  pressed: {backgroundColor: colors.pressed},
  pressedOn: {backgroundColor: colors.primaryDark},
  disabled: {opacity: 0.38},
});
