import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet} from 'react-native';

import {colors, spacing} from '@/theme';

export const Loading = () => {
  const {t} = useTranslation();
  return (
    <ActivityIndicator
      aria-label={t('common.loading')}
      color={colors.primary}
      style={styles.spinner}
    />
  );
};

const styles = StyleSheet.create({spinner: {flexGrow: 1, padding: spacing.md}});
