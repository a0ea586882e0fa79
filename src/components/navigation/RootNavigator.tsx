import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useNavigationTheme, usePushMessages } from '../../hooks';
import type { StackRoutes } from '../../types/navigation';
import { BalanceDetail } from '../balances';
import { TicketDetail, TicketFormScreen } from '../field';
import { MovementDetail, MovementFormScreen } from '../movements';
import { ProfileScreen } from '../profile';
import { StatementScreen } from '../statements';
import { TransactionDetail } from '../transactions';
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
        <Stack.Screen name="TransactionDetail">
          {({ route }) => <TransactionDetail id={route.params.id} />}
        </Stack.Screen>
        <Stack.Screen name="Statement">
          {({ route }) => <StatementScreen {...route.params} />}
        </Stack.Screen>
        <Stack.Screen name="TicketDetail">
          {({ route }) => <TicketDetail id={route.params.id} />}
        </Stack.Screen>
        <Stack.Screen name="TicketForm" component={TicketFormScreen} />
        <Stack.Screen name="Profile" component={ProfileScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
