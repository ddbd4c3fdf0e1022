import {configureFonts, MD3LightTheme, type MD3Theme} from 'react-native-paper';

import {colors} from '@/theme/colors';

export {colors};

export const spacing = {xs: 4, sm: 8, md: 16, lg: 24, xl: 36} as const;
export const radii = {control: 4, dialog: 24, round: 999} as const;
export const TOUCH_TARGET = 48;
/** As wide as a small phone, so that one layout serves both. */
export const SIDE_PANEL_WIDTH = 360;

const type = (fontSize: number, lineHeight: number, weight = '400') => ({
  fontSize,
  lineHeight,
  letterSpacing: 0,
  fontWeight: weight as '400' | '500' | '700',
});

export const paperTheme: MD3Theme = {
  ...MD3LightTheme,
  roundness: radii.control,
  fonts: configureFonts({
    config: {
      displaySmall: type(30, 40, '500'),
      headlineSmall: type(24, 32),
      titleLarge: type(20, 32, '500'),
      titleMedium: type(18, 24, '700'),
      titleSmall: type(16, 24, '500'),
      bodyLarge: type(16, 24),
      bodyMedium: type(14, 20),
      bodySmall: type(12, 20),
      labelMedium: type(12, 16, '500'),
      labelSmall: type(11, 16, '500'),
    },
  }),
  colors: {
    ...MD3LightTheme.colors,
    primary: colors.primary,
    onPrimary: colors.surface,
    primaryContainer: colors.primaryTint,
    onPrimaryContainer: colors.primaryDark,
    secondary: colors.secondary,
    secondaryContainer: colors.primaryTint,
    onSecondaryContainer: colors.primaryDark,
    tertiary: colors.secondaryDark,
    background: colors.surface,
    onBackground: colors.text,
    surface: colors.surface,
    onSurface: colors.text,
    surfaceVariant: colors.ground,
    onSurfaceVariant: colors.textSecondary,
    inverseSurface: colors.navy,
    inverseOnSurface: colors.surface,
    inversePrimary: colors.primaryLight,
    outline: colors.outline,
    outlineVariant: colors.divider,
    error: colors.error,
    errorContainer: colors.errorFill,
    onErrorContainer: colors.errorText,
    backdrop: colors.scrim,
    elevation: {
      level0: 'transparent',
      level1: colors.surface,
      level2: colors.surface,
      level3: colors.surface,
      level4: colors.surface,
      level5: colors.surface,
    },
  },
};
