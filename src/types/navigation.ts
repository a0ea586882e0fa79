import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { Period } from '../../domain/calendar';
import type { MovementFormValues } from '../../domain/movements/movementForm';
import type { TransactionStatus } from '../../domain/records';

export type StatementRequest = { affiliationId: string; period: Period };

export type TabRoutes = {
  Home: undefined;
  Transactions: { status: TransactionStatus } | undefined;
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
  Statement: StatementRequest;
  TicketDetail: { id: string };
  TicketForm: undefined;
  Profile: undefined;
};

export type StackScreenProps<Route extends keyof StackRoutes> =
  NativeStackScreenProps<StackRoutes, Route>;

export type TabScreenProps<Route extends keyof TabRoutes> =
  BottomTabScreenProps<TabRoutes, Route>;
