import {useTranslation} from 'react-i18next';

import {EngineView} from '@/components/map/phone/EngineView';
import type {MapViewProps} from '@/components/map/types';
import {EmptyState} from '@/components/messages/EmptyState';
import {Loading} from '@/components/messages/Loading';
import {config} from '@/config';
import {useAsync} from '@/hooks/useAsync';
import {prepareEngine} from '@/services/mapEngine/prepareEngine';
import {describeError} from '@/translations/describeError';

// Android's engine throws on a blank token.
const prepare = async () =>
  config.mapboxToken && prepareEngine(config.mapboxToken);

export const MapView = (props: MapViewProps) => {
  const {t} = useTranslation();
  const {value: stagingUri, error, isLoading} = useAsync(prepare);
  if (isLoading) return <Loading />;
  if (stagingUri) return <EngineView {...props} stagingUri={stagingUri} />;
  return (
    <EmptyState
      icon="error-outline"
      message={error ? describeError(error) : t('map.no_token')}
    />
  );
};
