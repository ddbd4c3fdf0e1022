import type {ReactNode} from 'react';
import {Pressable, StyleSheet, View} from 'react-native';
import {Text} from 'react-native-paper';

import {Icon, type IconName} from '@/components/icons/Icon';
import {colors, spacing, TOUCH_TARGET} from '@/theme';

export type ListRowProps = {
  title: string;
  description?: string;
  icon?: IconName;
  iconColor?: string;
  /** In place of `icon`. */
  leading?: ReactNode;
  onPress?: () => void;
  role?: 'button' | 'radio' | 'checkbox' | 'switch' | 'menuitem' | 'link';
  isChecked?: boolean;
  /** Shown inside the pressed area. */
  mark?: ReactNode;
  /** Controls of their own, beside the pressed area. */
  trailing?: ReactNode;
  /** Drops the side padding, for a parent that has its own. */
  isFlush?: boolean;
  testID?: string;
};

export const ListRow = ({
  title,
  description,
  icon,
  iconColor,
  leading,
  onPress,
  role = 'button',
  isChecked,
  mark,
  trailing,
  isFlush,
  testID,
}: ListRowProps) => {
  const content = (
    <>
      {icon ? <Icon name={icon} color={iconColor} /> : leading}
      <View style={styles.words}>
        <Text variant="bodyLarge" numberOfLines={2}>
          {title}
        </Text>
        {!!description && <Text style={styles.description}>{description}</Text>}
      </View>
      {mark}
    </>
  );
  const style = [styles.main, !isFlush && styles.padded];
  return (
    <View style={styles.row} testID={testID}>
      {onPress ? (
        <Pressable
          role={role}
          aria-label={title}
          aria-checked={isChecked}
          accessibilityHint={description}
          onPress={() => onPress()}
          style={({pressed}) => [style, pressed && styles.pressed]}>
          {content}
        </Pressable>
      ) : (
        <View style={style}>{content}</View>
      )}
      {trailing}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center'},
  main: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: TOUCH_TARGET,
    paddingVertical: spacing.sm,
  },
  padded: {paddingHorizontal: spacing.md},
  pressed: {backgroundColor: colors.pressed},
  words: {flex: 1},
  description: {color: colors.textSecondary},
});
