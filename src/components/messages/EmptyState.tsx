import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Text} from 'react-native-paper';

import {Icon, type IconName} from '@/components/icons/Icon';
import {colors, spacing} from '@/theme';

type Props = {icon: IconName; message: string; children?: ReactNode};

/** Fills a screen that has nothing to show; its children say what to do. */
export const EmptyState = ({icon, message, children}: Props) => (
  <View style={styles.empty}>
    <Icon name={icon} size={56} color={colors.primary} />
    <Text variant="bodyLarge" style={styles.message}>
      {message}
    </Text>
    {children}
  </View>
);

const styles = StyleSheet.create({
  empty: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.lg,
    gap: spacing.md,
  },
  message: {textAlign: 'center', color: colors.textSecondary, maxWidth: 420},
});
