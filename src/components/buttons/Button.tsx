import {StyleSheet} from 'react-native';
import {Button as PaperButton} from 'react-native-paper';

import type {IconName} from '@/components/icons/Icon';
import {colors, radii, TOUCH_TARGET} from '@/theme';

const VARIANTS = {
  filled: {mode: 'contained'},
  outlined: {mode: 'outlined', textColor: colors.primaryDark},
  text: {mode: 'text', textColor: colors.primaryDark},
  danger: {mode: 'contained', buttonColor: colors.error},
} as const;

type Props = {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  disabled?: boolean;
  isBusy?: boolean;
  /** Takes a share of the spare width in a row. */
  grows?: boolean;
  testID?: string;
};

export const Button = ({
  label,
  onPress,
  variant = 'filled',
  icon,
  disabled,
  isBusy,
  grows,
  testID,
}: Props) => (
  <PaperButton
    {...VARIANTS[variant]}
    uppercase
    icon={icon}
    loading={isBusy}
    disabled={disabled || isBusy}
    onPress={() => onPress()}
    accessibilityLabel={label}
    testID={testID}
    style={[styles.button, grows && styles.grown]}
    contentStyle={styles.content}
    labelStyle={!icon && !isBusy && styles.plainLabel}>
    {label}
  </PaperButton>
);

const styles = StyleSheet.create({
  button: {borderRadius: radii.control},
  grown: {flexGrow: 1},
  content: {minHeight: TOUCH_TARGET},
  plainLabel: {marginHorizontal: 16},
});
