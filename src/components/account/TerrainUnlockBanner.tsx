import {useTranslation} from 'react-i18next';

import {Banner} from '@/components/messages/Banner';
import {useAppDispatch} from '@/hooks/useStore';
import {changeEntitlement} from '@/store/entitlementSlice';

export const TerrainUnlockBanner = ({message}: {message: string}) => {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  return (
    <Banner
      tone="info"
      icon="lock-outline"
      message={message}
      action={{
        label: t('account.unlock.open'),
        onPress: () => dispatch(changeEntitlement({offer: 'terrain'})),
      }}
    />
  );
};
