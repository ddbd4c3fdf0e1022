import {StyleSheet, Text} from 'react-native';

import {colors, radii, spacing} from '@/theme';

type Props = {
  size?: 'small' | 'medium' | 'large';
  /** A band behind the words, for over the map or for a warning. */
  band?: 'dark' | 'warning';
  isPadded?: boolean;
  testID?: string;
  children: string;
};

export const Words = ({size = 'medium', band, isPadded, ...text}: Props) => (
  <Text
    {...text}
    role={band === 'warning' ? 'alert' : undefined}
    numberOfLines={3}
    maxFontSizeMultiplier={1.2}
    style={[
      styles.words,
      styles[size],
      band && [styles.band, styles[band]],
      isPadded && styles.padded,
    ]}
  />
);

const styles = StyleSheet.create({
  words: {
    color: colors.surface,
    textAlign: 'center',
    fontVariant: ['tabular-nums'],
  },
  small: {fontSize: 12, lineHeight: 16},
  medium: {fontSize: 15, lineHeight: 20},
  large: {fontSize: 26, lineHeight: 30, fontWeight: '500'},
  band: {paddingHorizontal: 6, borderRadius: radii.control},
  dark: {backgroundColor: colors.text},
  warning: {backgroundColor: colors.warningFill, color: colors.warningText},
  padded: {paddingHorizontal: spacing.lg},
});
