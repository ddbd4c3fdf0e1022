import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {Figure} from '@/components/layout/Figure';
import {Banner} from '@/components/messages/Banner';
import {useStorage} from '@/hooks/useDownloads';
import {useAppSelector} from '@/hooks/useStore';
import {formatBytes} from '@/model/units/format';
import {colors, spacing} from '@/theme';

/** What all downloads take and what is free, with word of any damage. */
export const StorageSummary = () => {
  const {t} = useTranslation();
  const storage = useStorage();
  const kept = useAppSelector(state => state.downloads.keptCount);
  const shown = (bytes?: number) =>
    bytes === undefined ? '–' : formatBytes(bytes);
  return (
    <View style={styles.summary}>
      <View style={styles.figures}>
        <Figure
          label={t('downloads.total')}
          value={shown(storage?.downloadBytes)}
        />
        <Figure
          label={t('downloads.pick.free')}
          value={shown(storage?.roomBytes)}
        />
      </View>
      {kept !== null && (
        <Banner tone="warning" message={t('downloads.rebuilt', {kept})} />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  summary: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    gap: spacing.sm,
    backgroundColor: colors.surface,
  },
  figures: {flexDirection: 'row'},
});
