import {useTranslation} from 'react-i18next';
import {Text} from 'react-native-paper';

import {PurchaseButtons} from '@/components/account/PurchaseButtons';
import {useTrialTitle} from '@/components/account/useTrialTitle';
import {Card} from '@/components/layout/Card';
import {useAppSelector} from '@/hooks/useStore';

export const PurchaseCard = () => {
  const {t} = useTranslation();
  const isUnlocked = useAppSelector(
    state => state.entitlement.access.kind === 'unlocked',
  );
  return (
    <Card title={useTrialTitle()}>
      <Text>
        {t(isUnlocked ? 'account.trial.thanks' : 'account.trial.terms')}
      </Text>
      {!isUnlocked && <PurchaseButtons />}
    </Card>
  );
};
