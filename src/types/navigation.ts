import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { MovementFormValues } from '../../domain/movements/movementForm';

export type TabRoutes = {
  Home: undefined;
  Movements: undefined;
};

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  BalanceDetail: { id: string };
  MovementDetail: { id: string };
  MovementForm: Partial<MovementFormValues> | undefined;
  Profile: undefined;
};

export type StackScreenProps<Route extends keyof StackRoutes> =
  NativeStackScreenProps<StackRoutes, Route>;
