import {useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Image, Pressable, StyleSheet, View} from 'react-native';
import {Text} from 'react-native-paper';

import {Button} from '@/components/buttons/Button';
import {ButtonRow} from '@/components/buttons/ButtonRow';
import {Icon} from '@/components/icons/Icon';
import {Banner} from '@/components/messages/Banner';
import {useStored} from '@/hooks/useRecords';
import {showError} from '@/runtime/notices';
import {attachPhotos} from '@/runtime/recordEdits';
import {photoFiles, records} from '@/runtime/records';
import {
  PhotoViewer,
  type ShownPhoto,
} from '@/screens/PointDetailScreen/components/PhotoViewer';
import type {PhotoSource} from '@/services/photos/types';
import {colors, radii, spacing} from '@/theme';
import {describeError} from '@/translations/describeError';

const readPhotos = async (pointId: string): Promise<ShownPhoto[]> =>
  Promise.all(
    (await records.photos(pointId)).map(async photo => ({
      ...photo,
      // A photo whose file is missing stays listed, so that it can be removed.
      uri: await photoFiles.uri(photo.path).catch(() => undefined),
    })),
  );

const Thumbnail = ({uri}: {uri?: string}) => {
  const {t} = useTranslation();
  const [failedUri, setFailedUri] = useState<string>();
  return uri && uri !== failedUri ? (
    <Image
      source={{uri}}
      resizeMethod="resize"
      style={styles.thumbnail}
      onError={() => setFailedUri(uri)}
    />
  ) : (
    <View style={[styles.thumbnail, styles.broken]}>
      <Icon name="broken-image" />
      <Text variant="labelMedium">{t('records.photos.broken')}</Text>
    </View>
  );
};

export const PhotoGrid = ({pointId}: {pointId: string}) => {
  const {t} = useTranslation();
  const {value: photos = [], error} = useStored(
    useCallback(() => readPhotos(pointId), [pointId]),
  );
  const [viewed, setViewed] = useState<ShownPhoto>();
  const [busySource, setBusySource] = useState<PhotoSource>();

  const add = (source: PhotoSource) => {
    setBusySource(source);
    attachPhotos(pointId, source)
      .catch(showError)
      .finally(() => setBusySource(undefined));
  };

  return (
    <>
      {!!error && <Banner tone="error" message={describeError(error)} />}
      <View style={styles.grid}>
        {photos.map((photo, at) => (
          <Pressable
            key={photo.id}
            role="button"
            aria-label={t('records.photos.numbered', {number: at + 1})}
            onPress={() => setViewed(photo)}
            style={({pressed}) => pressed && styles.pressed}>
            <Thumbnail uri={photo.uri} />
          </Pressable>
        ))}
      </View>
      <ButtonRow>
        {(['library', 'camera'] as const).map(source => (
          <Button
            key={source}
            grows
            variant="outlined"
            icon={source === 'library' ? 'photo-library' : 'photo-camera'}
            label={t(`records.photos.${source}`)}
            isBusy={busySource === source}
            onPress={() => add(source)}
          />
        ))}
      </ButtonRow>
      {viewed && (
        <PhotoViewer photo={viewed} onClose={() => setViewed(undefined)} />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  broken: {alignItems: 'center', justifyContent: 'center'},
  pressed: {opacity: 0.6},
  thumbnail: {
    width: 104,
    height: 104,
    borderRadius: radii.control,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.divider,
    backgroundColor: colors.ground,
  },
});
