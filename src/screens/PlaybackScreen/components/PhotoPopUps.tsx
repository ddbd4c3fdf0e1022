import {useTranslation} from 'react-i18next';
import {Image, StyleSheet, View} from 'react-native';

import {formatMoment} from '@/components/records/itemName';
import type {MatchedPhoto} from '@/model/playback/timeline';
import {colors, radii, spacing} from '@/theme';

export const PhotoPopUps = ({photos}: {photos: MatchedPhoto[]}) => {
  const {t} = useTranslation();
  return (
    <View pointerEvents="none" style={styles.photos}>
      {photos.map(({uri, takenAt}) => (
        <View
          key={uri}
          accessible
          role="img"
          aria-label={t('records.photos.taken', {time: formatMoment(takenAt)})}
          style={styles.frame}>
          <Image source={{uri}} resizeMethod="resize" style={styles.photo} />
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  photos: {
    position: 'absolute',
    top: spacing.sm,
    left: spacing.sm,
    flexDirection: 'row',
    gap: spacing.xs,
  },
  frame: {
    padding: 2,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  photo: {width: 88, height: 88},
});
