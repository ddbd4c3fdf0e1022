import {useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {useFocusEffect} from '@react-navigation/native';

import {Button} from '@/components/buttons/Button';
import {ConfirmDialog} from '@/components/dialogs/ConfirmDialog';
import {ListRow} from '@/components/lists/ListRow';
import type {StoreUsage} from '@/model/tiles/TileStore';
import {formatBytes} from '@/model/units/format';
import {CACHE_CAP_BYTES} from '@/persistence/tiles/createTileStore';
import {showError} from '@/runtime/notices';
import {drawnTiles} from '@/runtime/terrainPainter';
import {tileStore} from '@/runtime/tiles';

export const CacheSettings = () => {
  const {t} = useTranslation();
  const [usage, setUsage] = useState<StoreUsage>();
  const [step, setStep] = useState<'idle' | 'asking' | 'clearing'>('idle');
  const measure = useCallback(
    () => void tileStore.usage().then(setUsage, showError),
    [],
  );
  useFocusEffect(measure);

  const clear = async () => {
    setStep('clearing');
    await Promise.all([tileStore.clearCache(), drawnTiles.clear()]).catch(
      showError,
    );
    measure();
    setStep('idle');
  };

  return (
    <View>
      <ListRow
        isFlush
        title={t('downloads.cache.downloads')}
        description={usage && formatBytes(usage.downloadBytes)}
      />
      <ListRow
        isFlush
        testID="cache-size"
        title={t('downloads.cache.title')}
        description={
          usage &&
          t('downloads.cache.size', {
            size: formatBytes(usage.cacheBytes),
            cap: formatBytes(CACHE_CAP_BYTES),
          })
        }
      />
      <Button
        variant="outlined"
        label={t('downloads.cache.clear')}
        disabled={!usage?.cacheBytes}
        isBusy={step === 'clearing'}
        onPress={() => setStep('asking')}
      />
      <ConfirmDialog
        isOpen={step === 'asking'}
        onClose={() => setStep('idle')}
        title={t('downloads.cache.clear')}
        message={t('downloads.cache.clear_message')}
        confirmLabel={t('downloads.cache.clear')}
        isDangerous
        onConfirm={clear}
      />
    </View>
  );
};
