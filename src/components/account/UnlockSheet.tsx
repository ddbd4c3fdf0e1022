import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Text} from 'react-native-paper';

import {PurchaseButtons} from '@/components/account/PurchaseButtons';
import {Sheet} from '@/components/dialogs/Sheet';
import {Icon, type IconName} from '@/components/icons/Icon';
import {useAppDispatch, useAppSelector} from '@/hooks/useStore';
import type {LockedFeature} from '@/model/entitlement/features';
import {changeEntitlement} from '@/store/entitlementSlice';
import {colors, spacing} from '@/theme';

const ICONS: Record<LockedFeature, IconName> = {
  terrain: 'terrain',
  palette: 'palette',
  view3d: 'view-in-ar',
  panorama: 'panorama-photosphere',
  profile: 'area-chart',
  sight: 'visibility',
  simulation: 'waves',
  print: 'print',
};

const FEATURES = Object.keys(ICONS) as LockedFeature[];

/** Mounted once at the root. */
export const UnlockSheet = () => {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const offer = useAppSelector(({entitlement}) =>
    entitlement.access.kind === 'unlocked' ? null : entitlement.offer,
  );
  if (!offer) return null;
  return (
    <Sheet
      isOpen
      size="fitted"
      title={t('account.unlock.title')}
      onClose={() => dispatch(changeEntitlement({offer: null}))}>
      <Text variant="bodyLarge">
        {t('account.unlock.needed', {
          feature: t(`account.unlock.features.${offer}`),
        })}
      </Text>
      <Text>{t('account.unlock.once')}</Text>
      <View style={styles.features}>
        {FEATURES.map(feature => (
          <View key={feature} style={styles.feature}>
            <Icon name={ICONS[feature]} size={20} color={colors.primary} />
            <Text style={styles.name}>
              {t(`account.unlock.features.${feature}`)}
            </Text>
          </View>
        ))}
      </View>
      <Text style={styles.free}>{t('account.unlock.always_free')}</Text>
      <PurchaseButtons />
    </Sheet>
  );
};

const styles = StyleSheet.create({
  features: {flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.sm},
  feature: {width: '50%', flexDirection: 'row', gap: spacing.sm},
  name: {flex: 1},
  free: {color: colors.textSecondary},
});
