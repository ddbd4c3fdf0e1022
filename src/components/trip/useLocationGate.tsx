import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {ConfirmDialog} from '@/components/dialogs/ConfirmDialog';
import {showError} from '@/runtime/notices';
import {askToNotify, openLocationSettings, trip} from '@/runtime/trip';

/**
 * `withLocation` starts its trip once location is allowed, asking if the system
 * still permits that. Otherwise `dialog`, which must be rendered, offers the settings.
 */
export const useLocationGate = () => {
  const {t} = useTranslation();
  const [isRefused, setRefused] = useState(false);

  const withLocation = (startTrip?: () => Promise<unknown>) =>
    trip
      .askForLocation('whileInUse')
      .then(async isAllowed => {
        if (!isAllowed) setRefused(true);
        else if (startTrip) await askToNotify().then(startTrip);
      })
      .catch(showError);

  const dialog = (
    <ConfirmDialog
      isOpen={isRefused}
      onClose={() => setRefused(false)}
      title={t('recording.position.off')}
      message={t('recording.position.off_message')}
      confirmLabel={t('recording.position.open_settings')}
      onConfirm={openLocationSettings}
    />
  );
  return {withLocation, dialog};
};
