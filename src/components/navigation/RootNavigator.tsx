import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useNavigationTheme, usePushMessages } from '../../hooks';
import type { StackRoutes } from '../../types/navigation';
import { BalanceDetail } from '../balances';
import { MovementDetail, MovementFormScreen } from '../movements';
import { ProfileScreen } from '../profile';
import { MemberTabs } from './MemberTabs';

const Stack = createNativeStackNavigator<StackRoutes>();

export function RootNavigator(): ReactElement {
  usePushMessages();
  return (
    <NavigationContainer
      theme={useNavigationTheme()}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={MemberTabs} />
        <Stack.Screen name="BalanceDetail">
          {({ route }) => <BalanceDetail id={route.params.id} />}
        </Stack.Screen>
        <Stack.Screen name="MovementDetail">
          {({ route }) => <MovementDetail id={route.params.id} />}
        </Stack.Screen>
        <Stack.Screen name="MovementForm" component={MovementFormScreen} />
        <Stack.Screen name="Profile" component={ProfileScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
