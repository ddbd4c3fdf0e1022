import {useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions} from 'react-native';

import {Screen} from '@/components/layout/Screen';
import {EmptyState} from '@/components/messages/EmptyState';
import {Loading} from '@/components/messages/Loading';
import {useAsync} from '@/hooks/useAsync';
import {useAppSelector} from '@/hooks/useStore';
import {FUJI} from '@/model/scene/camera';
import {openPalette} from '@/runtime/palettes';
import {PaletteForm} from '@/screens/PaletteEditorScreen/components/PaletteForm';
import {describeError} from '@/translations/describeError';

export const PaletteEditorScreen = ({paletteId}: {paletteId?: string}) => {
  const {t} = useTranslation();
  const {width, height} = useWindowDimensions();
  const camera = useAppSelector(state => state.map.camera ?? FUJI);
  const [view] = useState({...camera, width, height});
  const {value, error} = useAsync(
    useCallback(() => openPalette(paletteId, view), [paletteId, view]),
  );
  if (value) return <PaletteForm {...value} firstView={view} />;
  return (
    <Screen title={t('terrain.palette.title')}>
      {error ? (
        <EmptyState icon="error-outline" message={describeError(error)} />
      ) : (
        <Loading />
      )}
    </Screen>
  );
};
