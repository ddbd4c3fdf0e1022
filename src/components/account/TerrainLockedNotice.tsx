import {useTranslation} from 'react-i18next';

import {Banner} from '@/components/messages/Banner';
import {useIsLocked} from '@/hooks/useEntitlement';
import {useAppDispatch, useAppSelector} from '@/hooks/useStore';
import {TERRAIN_ID} from '@/model/layers/catalogue';
import {changeEntitlement, selectIsOnTrip} from '@/store/entitlementSlice';

/** Over the map: why the plain hillshade shows. A trip needs the room more. */
export const TerrainLockedNotice = () => {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const isLocked = useIsLocked('terrain');
  const isWanted = useAppSelector(
    state => state.layers.baseId === TERRAIN_ID && !selectIsOnTrip(state),
  );
  if (!isLocked || !isWanted) return null;
  return (
    <Banner
      tone="info"
      icon="lock-outline"
      message={t('account.unlock.plain_map')}
      action={{
        label: t('account.unlock.open'),
        onPress: () => dispatch(changeEntitlement({offer: 'terrain'})),
      }}
    />
  );
};
