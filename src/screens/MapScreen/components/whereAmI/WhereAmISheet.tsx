import {useTranslation} from 'react-i18next';

import type {Closable} from '@/components/dialogs/Dialog';
import {Sheet} from '@/components/dialogs/Sheet';
import {Banner} from '@/components/messages/Banner';
import {BackToStartButton} from '@/components/trip/BackToStartButton';
import {useAppSelector} from '@/hooks/useStore';
import {PositionReport} from '@/screens/MapScreen/components/whereAmI/PositionReport';

const Contents = ({onClose}: Pick<Closable, 'onClose'>) => {
  const {t} = useTranslation();
  const fix = useAppSelector(state => state.position.fix);
  const isOff = useAppSelector(state => state.position.permission === 'denied');
  return (
    <>
      {fix ? (
        <PositionReport fix={fix} onMarked={onClose} />
      ) : (
        <Banner
          tone="warning"
          icon="gps-off"
          message={t(
            isOff ? 'recording.position.off_message' : 'safety.here.no_fix',
          )}
        />
      )}
      <BackToStartButton onStarted={onClose} />
    </>
  );
};

/** The position, as it would be read out to a rescuer. */
export const WhereAmISheet = (sheet: Closable) => {
  const {t} = useTranslation();
  return (
    <Sheet {...sheet} size="fitted" title={t('safety.here.title')}>
      <Contents onClose={sheet.onClose} />
    </Sheet>
  );
};
