import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {useNavigation} from '@react-navigation/native';

import {ToolbarButton} from '@/components/buttons/ToolbarButton';
import type {Closable} from '@/components/dialogs/Dialog';
import {Sheet} from '@/components/dialogs/Sheet';
import {useGate, useIsLocked} from '@/hooks/useEntitlement';
import {showError} from '@/runtime/notices';
import {sendCentre} from '@/runtime/sendCentre';
import {spacing} from '@/theme';

const LOCKABLE_TOOLS = [
  ['profile', 'area-chart', 'PROFILE'],
  ['sight', 'visibility', 'SIGHT'],
  ['panorama', 'panorama-photosphere', 'PANORAMA'],
  ['view3d', 'view-in-ar', 'VIEW_3D'],
  ['simulation', 'waves', 'SIMULATION'],
  ['print', 'print', 'PRINT'],
] as const;

export const ToolsSheet = ({
  onWhereAmI,
  ...sheet
}: Closable & {onWhereAmI: () => void}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const gate = useGate();
  // The tools lock together.
  const isLocked = useIsLocked('profile');
  const tools = [
    ...LOCKABLE_TOOLS.map(([name, icon, route]) => ({
      name,
      icon,
      isLocked,
      run: () => gate(name, () => navigation.navigate(route)),
    })),
    {
      name: 'download',
      icon: 'download',
      run: () => navigation.navigate('NEW_DOWNLOAD'),
    },
    {name: 'where_am_i', icon: 'my-location', run: onWhereAmI},
    {
      name: 'send',
      icon: 'directions-car',
      run: () => sendCentre().catch(showError),
    },
  ] as const;
  return (
    <Sheet {...sheet} size="fitted" title={t('map.tools.title')}>
      <View style={styles.grid}>
        {tools.map(({name, run, ...look}) => (
          <View key={name} style={styles.cell}>
            <ToolbarButton
              {...look}
              label={t(`map.tools.${name}`)}
              onPress={() => {
                sheet.onClose();
                void run();
              }}
            />
          </View>
        ))}
      </View>
    </Sheet>
  );
};

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', paddingTop: spacing.sm},
  cell: {width: '33.3%', minHeight: 68, flexDirection: 'row'},
});
