import {useTranslation} from 'react-i18next';

import {TerrainUnlockBanner} from '@/components/account/TerrainUnlockBanner';
import {useIsLocked} from '@/hooks/useEntitlement';
import {useAppSelector} from '@/hooks/useStore';
import {TERRAIN_ID} from '@/model/layers/catalogue';
import {selectIsOnTrip} from '@/store/entitlementSlice';

/** Over the map: why the plain hillshade shows. A trip needs the room more. */
export const TerrainLockedNotice = () => {
  const {t} = useTranslation();
  const isLocked = useIsLocked('terrain');
  const isWanted = useAppSelector(
    state => state.layers.baseId === TERRAIN_ID && !selectIsOnTrip(state),
  );
  if (!isLocked || !isWanted) return null;
  return <TerrainUnlockBanner message={t('account.unlock.plain_map')} />;
};
