import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { NavigationContainer } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useNavigationTheme, useSession } from '../../../src/hooks';
import { joinParts } from '../../../src/utils/text';
import { useConsoleText } from '../../hooks';
import { PAGES } from '../../pages';
import type { ConsoleRoutes } from '../../types/navigation';
import { LINKING } from './linking';
import { Sidebar } from './Sidebar';

const Tabs = createBottomTabNavigator<ConsoleRoutes>();

export function ConsoleNavigator(): ReactElement {
  const t = useConsoleText();
  const { workspace } = useSession();
  const pages = PAGES.filter(
    (page) => workspace.fieldEnabled || !page.needsFieldModule
  );
  return (
    <NavigationContainer
      linking={LINKING}
      theme={useNavigationTheme()}
      documentTitle={{
        formatter: (options) => joinParts(options?.title, workspace.name),
      }}
    >
      <Tabs.Navigator
        backBehavior="fullHistory"
        screenOptions={{ headerShown: false, tabBarPosition: 'left' }}
        tabBar={({ state }) => (
          <Sidebar pages={pages} currentPage={pages[state.index]} />
        )}
      >
        {pages.map(({ name, Component }) => (
          <Tabs.Screen
            key={name}
            name={name}
            options={{ title: t(`console:${name}.title`) }}
          >
            {({ route }) => (
              <Component key={route.params?.id} id={route.params?.id ?? null} />
            )}
          </Tabs.Screen>
        ))}
      </Tabs.Navigator>
    </NavigationContainer>
  );
}
