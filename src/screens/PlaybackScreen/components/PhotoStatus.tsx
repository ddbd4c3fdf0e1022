import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Text} from 'react-native-paper';

import {Button} from '@/components/buttons/Button';
import type {useTrackPhotos} from '@/screens/PlaybackScreen/hooks/useTrackPhotos';
import {photoLibrary} from '@/services/photos/photoLibrary';
import {colors, spacing} from '@/theme';

type Props = ReturnType<typeof useTrackPhotos>;

export const PhotoStatus = ({
  access,
  photos,
  inPauses,
  read,
  openSettings,
}: Props) => {
  const {t} = useTranslation();
  const count = photos.length;
  const messages = {
    unread: photoLibrary.needsPicking ? t('records.playback.pick_hint') : '',
    none: t('records.playback.no_access'),
    limited: t('records.playback.matched_limited', {count}),
    all:
      count === 0 && inPauses > 0 ? '' : t('records.playback.matched', {count}),
  };
  const paused =
    inPauses > 0 ? t('records.playback.in_pauses', {count: inPauses}) : '';
  return (
    <View style={styles.row}>
      <Text style={styles.message}>
        {`${messages[access ?? 'unread']} ${paused}`.trim()}
      </Text>
      {photoLibrary.needsPicking && (
        <Button
          variant="text"
          label={t('records.playback.pick')}
          onPress={read}
        />
      )}
      {(access === 'none' || access === 'limited') && (
        <Button
          variant="text"
          label={t('common.tabs.SETTINGS')}
          onPress={openSettings}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  message: {flex: 1, color: colors.textSecondary},
});
