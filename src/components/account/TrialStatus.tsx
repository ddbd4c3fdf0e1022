import {useTranslation} from 'react-i18next';

import {useTrialTitle} from '@/components/account/useTrialTitle';
import {Banner} from '@/components/messages/Banner';

/** For onboarding: how long the trial has left, and its terms. */
export const TrialStatus = () => {
  const {t} = useTranslation();
  return (
    <Banner
      tone="success"
      icon="schedule"
      title={useTrialTitle()}
      message={t('account.trial.terms')}
    />
  );
};
