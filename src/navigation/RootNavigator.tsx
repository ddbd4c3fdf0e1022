import type {ComponentType} from 'react';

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

export const RootNavigator = () => {
  const isOnboarded = useAppSelector(state => state.settings.isOnboarded);
  if (!isOnboarded) return <OnboardingScreen />;
  return (
    <Stack.Navigator screenOptions={{headerShown: false}}>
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
