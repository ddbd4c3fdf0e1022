import {useTranslation} from 'react-i18next';

import {useAppSelector} from '@/hooks/useStore';

export const useTrialTitle = () => {
  const {t} = useTranslation();
  const access = useAppSelector(state => state.entitlement.access);
  if (access.kind !== 'trial') return t(`account.trial.${access.kind}`);
  // Rounding up would promise days that are not there, so the last two go by hours.
  return access.hoursLeft > 48
    ? t('account.trial.days_left', {count: Math.round(access.hoursLeft / 24)})
    : t('account.trial.hours_left', {count: access.hoursLeft});
};
