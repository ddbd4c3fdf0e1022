import {useEffect, type ComponentProps} from 'react';
import {I18nextProvider} from 'react-i18next';
import {StatusBar, StyleSheet} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {PaperProvider} from 'react-native-paper';
import {Provider} from 'react-redux';

import {DefaultTheme, NavigationContainer} from '@react-navigation/native';

import {startServices} from '@/app/startServices';
import {DamageDialog} from '@/components/account/DamageDialog';
import {NewCodeDialog} from '@/components/account/NewCodeDialog';
import {UnlockSheet} from '@/components/account/UnlockSheet';
import {Icon, type IconName} from '@/components/icons/Icon';
import {ErrorBoundary} from '@/components/messages/ErrorBoundary';
import {NoticeBar} from '@/components/messages/NoticeBar';
import {ImportDialog} from '@/components/transfer/ImportDialog';
import {RootNavigator} from '@/navigation/RootNavigator';
import {startDownloads} from '@/runtime/downloads';
import {startFirstView} from '@/runtime/firstView';
import {startSearch} from '@/runtime/search';
import {screenStore} from '@/store/screenStore';
import {colors, paperTheme} from '@/theme';
import {i18n} from '@/translations/i18n';

const PAPER_SETTINGS: ComponentProps<typeof PaperProvider>['settings'] = {
  icon: ({name, size, color}) => (
    <Icon name={name as IconName} size={size} color={color} />
  ),
};

const NAVIGATION_THEME = {
  ...DefaultTheme,
  colors: {...DefaultTheme.colors, background: colors.surface},
};

const PAGE_TITLE = {formatter: () => i18n.t('common.app_name')};

// Android mounts the app again in the same process when its window reopens.
let hasStarted = false;

const startWithScreen = () => {
  if (hasStarted) return;
  hasStarted = true;
  startServices();
  startSearch();
  startDownloads();
  startFirstView();
};

export const App = () => {
  useEffect(startWithScreen, []);
  return (
    <GestureHandlerRootView style={styles.root}>
      <Provider store={screenStore}>
        <I18nextProvider i18n={i18n}>
          <NavigationContainer
            theme={NAVIGATION_THEME}
            documentTitle={PAGE_TITLE}>
            <ErrorBoundary>
              <PaperProvider theme={paperTheme} settings={PAPER_SETTINGS}>
                <StatusBar barStyle="light-content" />
                <RootNavigator />
                <UnlockSheet />
                <ImportDialog />
                <DamageDialog />
                <NewCodeDialog />
                <NoticeBar />
              </PaperProvider>
            </ErrorBoundary>
          </NavigationContainer>
        </I18nextProvider>
      </Provider>
    </GestureHandlerRootView>
  );
};

const styles = StyleSheet.create({root: {flex: 1}});
