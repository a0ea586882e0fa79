import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../../App.styles';
import { useIsFieldEnabled, usePalette } from '../../hooks';
import type { TabRoutes } from '../../types/navigation';
import { HomeScreen } from '../balances';
import { AppIcon, AppText, type IconName } from '../common';
import { FieldScreen } from '../field';
import {
  MovementsScreen,
  useDecidableCount,
  useUnconfirmedMovement,
} from '../movements';
import { StatementsScreen } from '../statements';
import { TransactionsScreen } from '../transactions';

const TAB_BAR_HEIGHT = 60;

const Tabs = createBottomTabNavigator<TabRoutes>();

function buildTabOptions(
  title: string,
  icon: IconName
): BottomTabNavigationOptions {
  return {
    title,
    // Wider for longer labels, so that "Mouvements" fits at 320 points.
    tabBarItemStyle: { flexGrow: Math.max(title.length, 8) },
    tabBarIcon: ({ focused }) => (
      <AppIcon name={icon} size={24} tone={focused ? 'accent' : 'muted'} />
    ),
    tabBarLabel: ({ focused }) => (
      <AppText
        variant="caption"
        tone={focused ? 'accent' : 'muted'}
        isStrong
        allowFontScaling={false}
        style={styles.label}
      >
        {title}
      </AppText>
    ),
  };
}

export function MemberTabs(): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const decidableCount = useDecidableCount();
  const isFieldEnabled = useIsFieldEnabled();
  useUnconfirmedMovement();
  return (
    <Tabs.Navigator
      screenOptions={{
        headerShown: false,
        tabBarHideOnKeyboard: true,
        tabBarLabelPosition: 'below-icon',
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
        tabBarBadgeStyle: { color: palette.onFill },
      }}
    >
      <Tabs.Screen
        name="Home"
        component={HomeScreen}
        options={buildTabOptions(t('balances.home'), 'home-variant-outline')}
      />
      <Tabs.Screen
        name="Transactions"
        component={TransactionsScreen}
        options={buildTabOptions(t('transactions.title'), 'swap-vertical')}
      />
      <Tabs.Screen
        name="Movements"
        component={MovementsScreen}
        options={{
          ...buildTabOptions(t('movements.title'), 'cash-sync'),
          tabBarBadge: decidableCount || undefined,
        }}
      />
      <Tabs.Screen
        name="Statements"
        component={StatementsScreen}
        options={buildTabOptions(
          t('statements.title'),
          'file-document-outline'
        )}
      />
      {isFieldEnabled && (
        <Tabs.Screen
          name="Field"
          component={FieldScreen}
          options={buildTabOptions(t('field.title'), 'map-marker-outline')}
        />
      )}
    </Tabs.Navigator>
  );
}

const styles = StyleSheet.create({
  label: { fontSize: 11, marginHorizontal: -spacing.sm },
});
