import {useCallback, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Text} from 'react-native-paper';

import {useNavigation} from '@react-navigation/native';
import {FlashList} from '@shopify/flash-list';

import {Button} from '@/components/buttons/Button';
import {SwitchRow} from '@/components/inputs/SwitchRow';
import {Screen} from '@/components/layout/Screen';
import {EmptyState} from '@/components/messages/EmptyState';
import {Loading} from '@/components/messages/Loading';
import {useDownloader} from '@/hooks/useDownloads';
import {useAppDispatch, useAppSelector} from '@/hooks/useStore';
import type {DownloadJob} from '@/model/downloads/types';
import {DownloadCard} from '@/screens/DownloadsScreen/components/DownloadCard';
import {DownloadMenu} from '@/screens/DownloadsScreen/components/DownloadMenu';
import {StorageSummary} from '@/screens/DownloadsScreen/components/StorageSummary';
import {showStoredAreas} from '@/store/layersSlice';
import {colors, spacing} from '@/theme';

const Gap = () => <View style={styles.gap} />;

export const DownloadsScreen = () => {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const jobs = useAppSelector(state => state.downloads.jobs);
  const hasFailed = useAppSelector(state => state.downloads.hasFailed);
  const {loadDownloads} = useDownloader();
  const showsAreas = useAppSelector(state => state.layers.showsStoredAreas);
  const newestFirst = useMemo(() => [...(jobs ?? [])].reverse(), [jobs]);
  const [menu, setMenu] = useState<{job: DownloadJob; opening: number}>();
  const openMenu = useCallback(
    (job: DownloadJob) =>
      setMenu(last => ({job, opening: (last?.opening ?? 0) + 1})),
    [],
  );

  const newButton = (
    <Button
      icon="download"
      label={t('downloads.new')}
      onPress={() => navigation.navigate('NEW_DOWNLOAD')}
    />
  );

  return (
    <Screen isTab title={t('common.tabs.DOWNLOADS')}>
      {jobs && <StorageSummary />}
      {!jobs && !hasFailed && <Loading />}
      {!jobs && hasFailed && (
        <EmptyState icon="error-outline" message={t('downloads.unreadable')}>
          <Button label={t('downloads.try_again')} onPress={loadDownloads} />
        </EmptyState>
      )}
      {jobs?.length === 0 && (
        <EmptyState icon="download-for-offline" message={t('downloads.empty')}>
          {newButton}
        </EmptyState>
      )}
      {newestFirst.length > 0 && (
        <View style={styles.ground}>
          <View style={[styles.column, styles.list]}>
            <FlashList
              data={newestFirst}
              keyExtractor={job => job.id}
              renderItem={({item}) => (
                <DownloadCard job={item} onOptions={openMenu} />
              )}
              // A new download goes on top, and must come into view.
              maintainVisibleContentPosition={{disabled: true}}
              ItemSeparatorComponent={Gap}
              ListHeaderComponent={
                <SwitchRow
                  title={t('downloads.show_areas')}
                  value={showsAreas}
                  onChange={isOn => dispatch(showStoredAreas(isOn))}
                />
              }
              ListFooterComponent={
                <Text style={styles.note}>{t('downloads.not_backed_up')}</Text>
              }
            />
          </View>
          <View style={[styles.column, styles.dock]}>{newButton}</View>
        </View>
      )}
      {menu && <DownloadMenu key={menu.opening} job={menu.job} />}
    </Screen>
  );
};

const styles = StyleSheet.create({
  ground: {flex: 1, backgroundColor: colors.ground},
  column: {width: '100%', maxWidth: 720, alignSelf: 'center'},
  list: {flex: 1},
  gap: {height: spacing.sm},
  note: {padding: spacing.md, color: colors.textSecondary},
  dock: {paddingHorizontal: spacing.md, paddingVertical: spacing.sm},
});
