import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {Button} from '@/components/buttons/Button';
import {ConfirmDialog} from '@/components/dialogs/ConfirmDialog';
import {Figure} from '@/components/layout/Figure';
import {usePointHeight} from '@/hooks/usePointHeight';
import {useUnits} from '@/hooks/useUnits';
import {groundDecimals, ownDecimals} from '@/model/records/groundHeight';
import type {Point} from '@/model/records/types';
import {formatHeight} from '@/model/units/format';

/** The point's own height, if it has one, beside the ground's. */
export const Heights = ({point}: {point: Point}) => {
  const {t} = useTranslation();
  const units = useUnits();
  const {ownM, ground, isLoading, takeGroundHeight} = usePointHeight(point);
  const [isAsking, setIsAsking] = useState(false);
  const own =
    ownM === undefined
      ? undefined
      : formatHeight(ownM, units, ownDecimals(ownM));
  const below =
    ground && formatHeight(ground.eleM, units, groundDecimals(ground));
  return (
    <>
      <View style={styles.row}>
        {own && (
          <Figure
            testID="point-height"
            label={t('records.point.height')}
            value={own}
          />
        )}
        {(!own || below) && (
          <Figure
            testID={own ? 'point-ground-height' : 'point-height'}
            label={t('records.point.ground_height')}
            value={below ?? (isLoading ? '…' : t('common.elevation_offline'))}
          />
        )}
      </View>
      {own && below && (
        <View style={styles.row}>
          <Button
            variant="text"
            label={t('records.point.use_ground')}
            onPress={() => setIsAsking(true)}
          />
        </View>
      )}
      <ConfirmDialog
        isOpen={isAsking}
        onClose={() => setIsAsking(false)}
        title={t('records.point.use_ground')}
        message={t('records.point.use_ground_message', {own, ground: below})}
        confirmLabel={t('records.point.replace')}
        onConfirm={takeGroundHeight}
      />
    </>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap'},
});
