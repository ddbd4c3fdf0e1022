import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Image, StyleSheet, View} from 'react-native';
import {Modal, Portal, Text} from 'react-native-paper';

import {IconButton, IconColor} from '@/components/buttons/IconButton';
import {ConfirmDialog} from '@/components/dialogs/ConfirmDialog';
import {formatMoment} from '@/components/records/itemName';
import type {Photo} from '@/model/records/types';
import {showError} from '@/runtime/notices';
import {records} from '@/runtime/records';
import {colors} from '@/theme';

export type ShownPhoto = Photo & {uri?: string};

type Props = {photo: ShownPhoto; onClose: () => void};

/** A photo as large as the screen allows. */
export const PhotoViewer = ({photo, onClose}: Props) => {
  const {t} = useTranslation();
  const [isDeleting, setIsDeleting] = useState(false);
  const title =
    photo.takenAt === undefined
      ? t('records.photos.title')
      : formatMoment(photo.takenAt);
  return (
    <>
      <Portal>
        <Modal visible onDismiss={onClose} contentContainerStyle={styles.fill}>
          <View role="dialog" aria-label={title} style={styles.viewer}>
            <View style={styles.bar}>
              <IconColor value={colors.surface}>
                <IconButton
                  icon="close"
                  label={t('common.close')}
                  onPress={onClose}
                />
                <Text variant="titleMedium" style={styles.title}>
                  {title}
                </Text>
                <IconButton
                  icon="delete-outline"
                  label={t('common.delete')}
                  onPress={() => setIsDeleting(true)}
                />
              </IconColor>
            </View>
            <Image
              source={{uri: photo.uri}}
              resizeMode="contain"
              style={styles.fill}
            />
          </View>
        </Modal>
      </Portal>
      <ConfirmDialog
        isOpen={isDeleting}
        isDangerous
        onClose={() => setIsDeleting(false)}
        title={t('records.photos.delete')}
        message={t('records.delete.final')}
        confirmLabel={t('common.delete')}
        onConfirm={() =>
          records.apply({remove: [photo.id]}).then(onClose, showError)
        }
      />
    </>
  );
};

const styles = StyleSheet.create({
  fill: {flex: 1},
  viewer: {flex: 1, backgroundColor: colors.text},
  bar: {flexDirection: 'row', alignItems: 'center', minHeight: 56},
  title: {flex: 1, color: colors.surface},
});
