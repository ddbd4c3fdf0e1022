import {useTranslation} from 'react-i18next';

import {BackupSwitch} from '@/components/account/BackupSwitch';
import {useTrialTitle} from '@/components/account/useTrialTitle';
import {Banner} from '@/components/messages/Banner';
import {config} from '@/config';

/** For onboarding: the trial, and what is backed up. */
export const TrialStatus = () => {
  const {t} = useTranslation();
  return (
    <>
      <Banner
        tone="success"
        icon="schedule"
        title={useTrialTitle()}
        message={t('account.trial.terms')}
      />
      {config.backupUrl && (
        <BackupSwitch description={t('account.backup.explained')} />
      )}
    </>
  );
};
