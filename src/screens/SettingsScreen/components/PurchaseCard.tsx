import {useTranslation} from 'react-i18next';
import {Text} from 'react-native-paper';

import {PurchaseButtons} from '@/components/account/PurchaseButtons';
import {useTrialTitle} from '@/components/account/useTrialTitle';
import {Card} from '@/components/layout/Card';
import {useAppSelector} from '@/hooks/useStore';

const MESSAGES = {
  unknown: 'account.trial.terms',
  trial: 'account.trial.terms',
  expired: 'account.trial.offer',
  unlocked: 'account.trial.thanks',
} as const;

export const PurchaseCard = () => {
  const {t} = useTranslation();
  const kind = useAppSelector(state => state.entitlement.access.kind);
  return (
    <Card title={useTrialTitle()}>
      <Text>{t(MESSAGES[kind])}</Text>
      {kind !== 'unlocked' && <PurchaseButtons />}
    </Card>
  );
};
