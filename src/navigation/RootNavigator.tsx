import type {ComponentProps, ComponentType} from 'react';

import {createNativeStackNavigator} from '@react-navigation/native-stack';

import {ErrorBoundary} from '@/components/messages/ErrorBoundary';
import {useAppSelector} from '@/hooks/useStore';
import {STACK_SCREENS} from '@/navigation/stackScreens';
import type {StackParams} from '@/navigation/types';
import {OnboardingScreen} from '@/screens/OnboardingScreen/OnboardingScreen';

const Stack = createNativeStackNavigator<StackParams>();

const SCREENS = Object.entries(STACK_SCREENS) as [
  keyof StackParams,
  ComponentType<object>,
][];

type Router = ComponentProps<typeof Stack.Navigator>['UNSTABLE_router'];

/** Going to a tab returns to the tabs, where the default would stack a second map. */
const returnToTabs: Router = router => ({
  getStateForAction: (state, action, options) => {
    const payload = action.payload as {name?: string} | undefined;
    const isToTabs = action.type === 'NAVIGATE' && payload?.name === 'TABS';
    const popping = {
      ...action,
      payload: {...payload, pop: true},
    } as typeof action;
    return router.getStateForAction(
      state,
      isToTabs ? popping : action,
      options,
    );
  },
});

export const RootNavigator = () => {
  const isOnboarded = useAppSelector(state => state.settings.isOnboarded);
  if (!isOnboarded) return <OnboardingScreen />;
  return (
    <Stack.Navigator
      screenOptions={{headerShown: false}}
      UNSTABLE_router={returnToTabs}>
      {SCREENS.map(([name, Content]) => (
        <Stack.Screen key={name} name={name}>
          {({route, navigation}) => (
            <ErrorBoundary onBack={navigation.goBack}>
              <Content {...route.params} />
            </ErrorBoundary>
          )}
        </Stack.Screen>
      ))}
    </Stack.Navigator>
  );
};
