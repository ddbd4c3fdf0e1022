import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {layerNames} from '@/components/layers/layerName';
import {Figure} from '@/components/layout/Figure';
import {Banner} from '@/components/messages/Banner';
import {useAsync} from '@/hooks/useAsync';
import {
  coversWithTrails,
  estimate,
  layersOf,
  tooLargeError,
} from '@/model/downloads/plan';
import type {DownloadPlan} from '@/model/downloads/types';
import {CATALOGUE} from '@/model/layers/catalogue';
import type {MapLayer} from '@/model/layers/types';
import {formatBytes} from '@/model/units/format';
import {tileStore} from '@/runtime/tiles';
import {describeError} from '@/translations/describeError';

type Props = {plan: DownloadPlan; blockCount: number; barred: MapLayer[]};

/** What a download would take, and what it would lack. */
export const Forecast = ({plan, blockCount, barred}: Props) => {
  const {t} = useTranslation();
  const {value: roomBytes} = useAsync(tileStore.roomBytes);
  const {bytes, isOverLimit} = estimate(blockCount, plan);
  const hasTrails = (layer: MapLayer) => coversWithTrails(layer, plan.blocks);
  const trailWarning = CATALOGUE.some(hasTrails)
    ? 'trails_not_chosen'
    : 'trails_none';
  const warnings = [
    bytes > (roomBytes ?? Infinity) && t('downloads.pick.no_room'),
    barred.length > 0 &&
      t('downloads.pick.left_out', {names: layerNames(barred)}),
    !layersOf(plan).some(hasTrails) && t(`downloads.pick.${trailWarning}`),
  ].filter(Boolean);

  return (
    <>
      <View style={styles.figures}>
        <Figure label={t('downloads.pick.blocks')} value={String(blockCount)} />
        <Figure label={t('downloads.pick.size')} value={formatBytes(bytes)} />
        <Figure
          label={t('downloads.pick.free')}
          value={roomBytes === undefined ? '–' : formatBytes(roomBytes)}
        />
      </View>
      {isOverLimit ? (
        <Banner tone="error" message={describeError(tooLargeError())} />
      ) : (
        warnings.length > 0 && (
          <Banner tone="warning" message={warnings.join(' ')} />
        )
      )}
    </>
  );
};

const styles = StyleSheet.create({figures: {flexDirection: 'row'}});
