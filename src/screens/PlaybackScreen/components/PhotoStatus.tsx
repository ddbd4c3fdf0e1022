import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Text} from 'react-native-paper';

import {Button} from '@/components/buttons/Button';
import type {useTrackPhotos} from '@/screens/PlaybackScreen/hooks/useTrackPhotos';
import {colors, spacing} from '@/theme';

type Props = ReturnType<typeof useTrackPhotos>;

export const PhotoStatus = ({
  access,
  photos,
  inPauses,
  pick,
  hasPicked,
  openSettings,
}: Props) => {
  const {t} = useTranslation();
  const count = photos.length;
  const messages = {
    unread: t('records.playback.pick_hint'),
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
        {`${messages[hasPicked ? 'all' : (access ?? 'unread')]} ${paused}`.trim()}
      </Text>
      {access !== 'all' && (
        <Button
          variant="text"
          label={t('records.playback.pick')}
          onPress={pick}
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
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  message: {flexGrow: 1, flexBasis: 150, color: colors.textSecondary},
});
