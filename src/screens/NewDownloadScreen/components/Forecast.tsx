import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {Omissions} from '@/components/downloads/Omissions';
import {Figure} from '@/components/layout/Figure';
import {Banner} from '@/components/messages/Banner';
import {useAsync} from '@/hooks/useAsync';
import {estimate, tooLargeError} from '@/model/downloads/plan';
import type {DownloadPlan} from '@/model/downloads/types';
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
        <>
          {bytes > (roomBytes ?? Infinity) && (
            <Banner tone="warning" message={t('downloads.pick.no_room')} />
          )}
          <Omissions plan={plan} barred={barred} />
        </>
      )}
    </>
  );
};

const styles = StyleSheet.create({figures: {flexDirection: 'row'}});
