import {useTranslation} from 'react-i18next';

import {Button} from '@/components/buttons/Button';
import {useStartNavigation} from '@/components/trip/useStartNavigation';
import {useAppSelector} from '@/hooks/useStore';

export const NavigateButton = ({itemId}: {itemId: string}) => {
  const {t} = useTranslation();
  const hasGps = useAppSelector(state => state.position.hasGps);
  const {navigate, isStarting, dialog} = useStartNavigation();
  return (
    hasGps && (
      <>
        <Button
          icon="navigation"
          label={t('guidance.navigate')}
          isBusy={isStarting}
          onPress={() => navigate(itemId)}
        />
        {dialog}
      </>
    )
  );
};
