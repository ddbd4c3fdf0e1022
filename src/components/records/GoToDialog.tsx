import {useTranslation} from 'react-i18next';

import type {Closable} from '@/components/dialogs/Dialog';
import {CoordinatesDialog} from '@/components/records/CoordinatesDialog';
import type {LatLon} from '@/model/geo/types';

type Props = Closable & {onGo: (place: LatLon) => void};

export const GoToDialog = ({onGo, ...dialog}: Props) => {
  const {t} = useTranslation();
  return (
    <CoordinatesDialog
      {...dialog}
      title={t('records.coordinates.go_to')}
      submitLabel={t('records.coordinates.go')}
      onSubmit={onGo}
    />
  );
};
