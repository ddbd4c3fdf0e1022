import {StyleSheet, View} from 'react-native';
import {Text} from 'react-native-paper';

import {Button} from '@/components/buttons/Button';
import {Icon, type IconName} from '@/components/icons/Icon';
import {colors, radii, spacing} from '@/theme';

const TONES = {
  info: {icon: 'info-outline', fill: colors.infoFill, ink: colors.infoText},
  success: {
    icon: 'check-circle-outline',
    fill: colors.primaryTint,
    ink: colors.primaryDark,
  },
  warning: {
    icon: 'warning-amber',
    fill: colors.warningFill,
    ink: colors.warningText,
  },
  error: {icon: 'error-outline', fill: colors.errorFill, ink: colors.errorText},
} as const;

type Props = {
  tone: keyof typeof TONES;
  title?: string;
  message?: string;
  icon?: IconName;
  action?: {label: string; onPress: () => void};
  testID?: string;
};

export const Banner = ({tone, title, message, icon, action, testID}: Props) => {
  const {fill, ink, icon: toneIcon} = TONES[tone];
  return (
    <View
      role="alert"
      testID={testID}
      style={[styles.banner, {backgroundColor: fill}]}>
      <View style={styles.main}>
        <Icon name={icon ?? toneIcon} size={20} color={ink} />
        <View style={styles.words}>
          {!!title && (
            <Text variant="titleSmall" style={{color: ink}}>
              {title}
            </Text>
          )}
          {!!message && <Text style={{color: ink}}>{message}</Text>}
        </View>
      </View>
      {action && <Button variant="text" {...action} />}
    </View>
  );
};

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    borderRadius: radii.control,
  },
  main: {
    flexGrow: 1,
    flexBasis: 170,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
  },
  words: {flex: 1},
});
