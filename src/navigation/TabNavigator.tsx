import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';

import {Icon} from '@/components/icons/Icon';
import {ErrorBoundary} from '@/components/messages/ErrorBoundary';
import {useIsBackupOverdue} from '@/hooks/useIsBackupOverdue';
import type {TabParams} from '@/navigation/types';
import {DataScreen} from '@/screens/DataScreen/DataScreen';
import {DownloadsScreen} from '@/screens/DownloadsScreen/DownloadsScreen';
import {MapScreen} from '@/screens/MapScreen/MapScreen';
import {SettingsScreen} from '@/screens/SettingsScreen/SettingsScreen';
import {colors, paperTheme} from '@/theme';

const Tabs = createBottomTabNavigator<TabParams>();

const ICONS = {
  MAP: 'map',
  DATA: 'folder',
  DOWNLOADS: 'download',
  SETTINGS: 'settings',
} as const;

export const TabNavigator = () => {
  const {t} = useTranslation();
  const {bottom} = useSafeAreaInsets();
  const warning = useIsBackupOverdue() && {
    tabBarBadge: '!',
    tabBarAccessibilityLabel: `${t('common.tabs.SETTINGS')}: ${t('account.backup.overdue')}`,
  };
  return (
    <Tabs.Navigator
      screenLayout={({children}) => <ErrorBoundary>{children}</ErrorBoundary>}
      screenOptions={({route}) => ({
        headerShown: false,
        title: t(`common.tabs.${route.name}`),
        tabBarAccessibilityLabel: t(`common.tabs.${route.name}`),
        tabBarIcon: ({color}) => (
          <Icon name={ICONS[route.name]} color={color} />
        ),
        tabBarActiveTintColor: colors.surface,
        tabBarInactiveTintColor: colors.surface,
        tabBarActiveBackgroundColor: colors.primaryDark,
        tabBarLabelStyle: paperTheme.fonts.labelMedium,
        tabBarStyle: [styles.bar, {height: 56 + bottom}],
      })}>
      <Tabs.Screen name="MAP">
        {({route}) => <MapScreen {...route.params} />}
      </Tabs.Screen>
      <Tabs.Screen name="DATA" component={DataScreen} />
      <Tabs.Screen name="DOWNLOADS" component={DownloadsScreen} />
      <Tabs.Screen
        name="SETTINGS"
        component={SettingsScreen}
        options={{...warning}}
      />
    </Tabs.Navigator>
  );
};

const styles = StyleSheet.create({
  bar: {backgroundColor: colors.primary, borderTopWidth: 0},
});
