import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {Sheet} from '@/components/dialogs/Sheet';
import {ReadyOffline} from '@/components/downloads/ReadyOffline';
import {useAppSelector} from '@/hooks/useStore';
import type {Guidance} from '@/model/trip/state';
import {StatusChip} from '@/screens/MapScreen/components/trip/StatusChip';
import {colors} from '@/theme';

/** The warning makes way for the map once the walker has come this far. */
const START_M = 100;

/** Tells a walker who still has a signal that the plan's map is not stored. */
export const OfflineWarning = ({guidance}: {guidance: Guidance}) => {
  const {t} = useTranslation();
  const {progress, targetId, remainingM} = guidance;
  const isOnline = useAppSelector(state => state.status.isOnline);
  const [isOpen, setOpen] = useState(false);
  const [firstM, setFirstM] = useState<number>();
  const [hasSetOff, setHasSetOff] = useState(false);
  if (firstM === undefined && progress && progress.phase !== 'approaching') {
    setFirstM(remainingM);
  }
  if (!hasSetOff && Math.abs((firstM ?? remainingM) - remainingM) >= START_M) {
    setHasSetOff(true);
  }
  return (
    <>
      {isOnline && !hasSetOff && (
        <ReadyOffline
          itemId={targetId}
          isQuietWhenReady
          briefWarning={
            <StatusChip
              icon="cloud-off"
              label={t('downloads.ready.no')}
              fill={colors.warningFill}
              ink={colors.warningText}
              onPress={() => setOpen(true)}
            />
          }
        />
      )}
      <Sheet
        isOpen={isOpen}
        onClose={() => setOpen(false)}
        size="fitted"
        title={t('downloads.ready.ask')}>
        <ReadyOffline itemId={targetId} isAskedAtOnce />
      </Sheet>
    </>
  );
};
