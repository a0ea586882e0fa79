import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { Period } from '../../domain/calendar';
import type { MovementFormValues } from '../../domain/movements/movementForm';

export type TabRoutes = {
  Home: undefined;
  Transactions: undefined;
  Movements: undefined;
  Statements: undefined;
  Field: undefined;
};

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  BalanceDetail: { id: string };
  MovementDetail: { id: string };
  MovementForm: Partial<MovementFormValues> | undefined;
  TransactionDetail: { id: string };
  Statement: { affiliationId: string; period: Period };
  TicketDetail: { id: string };
  TicketForm: undefined;
  Profile: undefined;
};

export type StackScreenProps<Route extends keyof StackRoutes> =
  NativeStackScreenProps<StackRoutes, Route>;
