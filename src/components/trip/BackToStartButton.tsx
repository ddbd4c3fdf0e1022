import {useTranslation} from 'react-i18next';

import {Button} from '@/components/buttons/Button';
import {useAppSelector} from '@/hooks/useStore';
import {useBackToStart} from '@/hooks/useTrip';

/** Shows while a real track is being recorded. */
export const BackToStartButton = ({onStarted}: {onStarted: () => void}) => {
  const {t} = useTranslation();
  const {goBack, isBusy} = useBackToStart(onStarted);
  const isOffered = useAppSelector(
    ({recording}) => recording.current?.isSimulated === false,
  );
  return (
    isOffered && (
      <Button
        icon="u-turn-left"
        label={t('safety.back.title')}
        isBusy={isBusy}
        onPress={goBack}
      />
    )
  );
};
