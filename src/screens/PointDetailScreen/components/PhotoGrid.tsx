import {useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Image, Pressable, StyleSheet, View} from 'react-native';

import {Button} from '@/components/buttons/Button';
import {ButtonRow} from '@/components/buttons/ButtonRow';
import {ConfirmDialog} from '@/components/dialogs/ConfirmDialog';
import {Dialog} from '@/components/dialogs/Dialog';
import {Banner} from '@/components/messages/Banner';
import {formatMoment} from '@/components/records/itemName';
import {useStored} from '@/hooks/useRecords';
import type {Photo} from '@/model/records/types';
import {showError} from '@/runtime/notices';
import {attachPhotos} from '@/runtime/recordEdits';
import {photoFiles, records} from '@/runtime/records';
import type {PhotoSource} from '@/services/photos/types';
import {colors, radii, spacing} from '@/theme';
import {describeError} from '@/translations/describeError';

type Shown = Photo & {uri?: string};

const readPhotos = async (pointId: string): Promise<Shown[]> =>
  Promise.all(
    (await records.photos(pointId)).map(async photo => ({
      ...photo,
      // A photo whose file is missing stays listed, so that it can be removed.
      uri: await photoFiles.uri(photo.path).catch(() => undefined),
    })),
  );

export const PhotoGrid = ({pointId}: {pointId: string}) => {
  const {t} = useTranslation();
  const {value: photos = [], error} = useStored(
    useCallback(() => readPhotos(pointId), [pointId]),
  );
  const [viewed, setViewed] = useState<Shown>();
  const [doomed, setDoomed] = useState<Shown>();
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
            <Image
              source={{uri: photo.uri}}
              resizeMethod="resize"
              style={styles.thumbnail}
            />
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
      <Dialog
        isOpen={!!viewed}
        onClose={() => setViewed(undefined)}
        title={
          viewed?.takenAt === undefined
            ? t('records.photos.title')
            : formatMoment(viewed.takenAt)
        }
        actions={
          <>
            <Button
              variant="text"
              label={t('common.delete')}
              onPress={() => {
                setDoomed(viewed);
                setViewed(undefined);
              }}
            />
            <Button
              label={t('common.close')}
              onPress={() => setViewed(undefined)}
            />
          </>
        }>
        <Image
          source={{uri: viewed?.uri}}
          resizeMode="contain"
          style={styles.large}
        />
      </Dialog>
      {doomed && (
        <ConfirmDialog
          isOpen
          isDangerous
          onClose={() => setDoomed(undefined)}
          title={t('records.photos.delete')}
          message={t('records.delete.final')}
          confirmLabel={t('common.delete')}
          onConfirm={() =>
            records.apply({remove: [doomed.id]}).catch(showError)
          }
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  pressed: {opacity: 0.6},
  thumbnail: {
    width: 104,
    height: 104,
    borderRadius: radii.control,
    backgroundColor: colors.ground,
  },
  large: {width: '100%', aspectRatio: 1},
});
