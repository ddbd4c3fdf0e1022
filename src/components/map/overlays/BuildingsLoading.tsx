import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {Text} from 'react-native-paper';

import {colors, radii, spacing} from '@/theme';

/** Without it, a city whose buildings are on their way looks like one with none. */
export const BuildingsLoading = () => {
  const {t} = useTranslation();
  return (
    <View style={styles.chip}>
      <ActivityIndicator aria-hidden size="small" color={colors.primary} />
      <Text variant="bodySmall">{t('tools.loading_buildings')}</Text>
    </View>
  );
};

const styles = StyleSheet.create({
  chip: {
    position: 'absolute',
    left: spacing.sm,
    bottom: spacing.lg + spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.round,
    backgroundColor: colors.veil,
    pointerEvents: 'none',
  },
});
