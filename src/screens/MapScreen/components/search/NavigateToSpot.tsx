import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from '@/components/buttons/Button';
import {ConfirmDialog} from '@/components/dialogs/ConfirmDialog';
import {useStartNavigation} from '@/components/trip/useStartNavigation';
import {useAppSelector} from '@/hooks/useStore';
import type {NamedPlace} from '@/model/trip/types';

type Props = {place: NamedPlace; itemId?: string};

/** Asks before it ends a navigation under way, since a stray tap opens this card. */
export const NavigateToSpot = ({place, itemId}: Props) => {
  const {t} = useTranslation();
  const hasGps = useAppSelector(state => state.position.hasGps);
  const underWay = useAppSelector(state => state.guidance.current?.name);
  const {navigate, navigateToPlace, isStarting, dialog} = useStartNavigation();
  const [isAsking, setAsking] = useState(false);
  const start = () => (itemId ? navigate(itemId) : navigateToPlace(place));
  if (!hasGps) return null;
  return (
    <>
      <Button
        grows
        icon="navigation"
        label={t('guidance.navigate')}
        isBusy={isStarting}
        onPress={underWay === undefined ? start : () => setAsking(true)}
      />
      <ConfirmDialog
        isOpen={isAsking}
        onClose={() => setAsking(false)}
        title={t('search.replace.title', {name: place.name})}
        message={t('search.replace.message', {name: underWay})}
        confirmLabel={t('guidance.navigate')}
        onConfirm={start}
      />
      {dialog}
    </>
  );
};
