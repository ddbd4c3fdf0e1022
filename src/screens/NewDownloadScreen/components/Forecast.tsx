import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {layerNames} from '@/components/layers/layerName';
import {Figure} from '@/components/layout/Figure';
import {Banner} from '@/components/messages/Banner';
import {useStorage} from '@/hooks/useDownloads';
import {tooLargeError, type Estimate} from '@/model/downloads/estimate';
import type {MapLayer} from '@/model/layers/types';
import {formatBytes} from '@/model/units/format';
import {describeError} from '@/translations/describeError';
import {joinSentences} from '@/translations/joinSentences';

type Props = {
  /** Undefined for more blocks than a download can have. */
  size: Estimate | undefined;
  blockCount: number;
  /** Layers in use that may not be stored. */
  barred: MapLayer[];
};

/** What a download would take, and what it would lack. */
export const Forecast = ({size, blockCount, barred}: Props) => {
  const {t} = useTranslation();
  const roomBytes = useStorage()?.roomBytes;
  const shownBytes = (bytes?: number) =>
    bytes === undefined ? '–' : formatBytes(bytes);
  const warning = joinSentences([
    !!size &&
      size.bytes > (roomBytes ?? Infinity) &&
      t('downloads.pick.no_room'),
    barred.length > 0 &&
      t('downloads.pick.left_out', {names: layerNames(barred)}),
  ]);

  return (
    <>
      <View style={styles.figures}>
        <Figure label={t('downloads.pick.blocks')} value={String(blockCount)} />
        <Figure
          label={t('downloads.pick.size')}
          value={shownBytes(size?.bytes)}
        />
        <Figure
          label={t('downloads.pick.free')}
          value={shownBytes(roomBytes)}
        />
      </View>
      {!size || size.isOverLimit ? (
        <Banner
          tone="error"
          message={describeError(tooLargeError(blockCount))}
        />
      ) : (
        <>
          {!!warning && <Banner tone="warning" message={warning} />}
          {size.parts > 1 && (
            <Banner
              tone="info"
              message={t('downloads.pick.parts', {parts: size.parts})}
            />
          )}
        </>
      )}
    </>
  );
};

const styles = StyleSheet.create({figures: {flexDirection: 'row'}});
