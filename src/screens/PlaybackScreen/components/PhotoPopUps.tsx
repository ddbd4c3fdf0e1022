import {useTranslation} from 'react-i18next';
import {Image, StyleSheet, useWindowDimensions, View} from 'react-native';

import {formatMoment} from '@/components/records/itemName';
import type {MatchedPhoto} from '@/model/playback/timeline';
import {colors, radii, spacing} from '@/theme';

export const PhotoPopUps = ({photos}: {photos: MatchedPhoto[]}) => {
  const {t} = useTranslation();
  const {width, height} = useWindowDimensions();
  // Three fit side by side.
  const side = Math.min(width, height) / 3.5;
  return (
    <View pointerEvents="none" style={styles.photos}>
      {photos.map(({uri, takenAt}) => (
        <View
          key={uri}
          accessible
          role="img"
          aria-label={t('records.photos.taken', {time: formatMoment(takenAt)})}
          style={styles.frame}>
          <Image
            source={{uri}}
            resizeMethod="resize"
            style={{width: side, height: side}}
          />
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
});
