import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Text} from 'react-native-paper';

import {colors, spacing} from '@/theme';

type Props = {title: string; action?: ReactNode; children?: ReactNode};

/** Sits on `colors.ground`. */
export const Card = ({title, action, children}: Props) => (
  <View style={styles.card}>
    <View style={styles.head}>
      <Text role="heading" variant="titleMedium" style={styles.title}>
        {title}
      </Text>
      {action}
    </View>
    {children}
  </View>
);

const styles = StyleSheet.create({
  card: {padding: spacing.md, gap: spacing.sm, backgroundColor: colors.surface},
  head: {flexDirection: 'row', alignItems: 'center'},
  title: {flex: 1, color: colors.primary},
});
