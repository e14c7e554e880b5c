import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
  type ParamListBase,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useCallback, useEffect, useMemo, type ReactElement } from 'react';
import { settings } from '@/constants/settings';
import { usePalette } from '@/hooks/usePalette';
import { useAppStore } from '@/hooks/useStore';
import { linkTaken } from '@/store/notices';
import { DashboardScreen } from '../tabs/DashboardScreen';
import { LaterScreen } from './later';
import { actionToOpen, linking, linkOf, routeOf } from './linking';
import { isTab, routes, stackName, tabs, type Tab } from './routes';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator();
const Stack = createNativeStackNavigator();

const bare = { headerShown: false };
const innerRoutes = Object.keys(routes).filter((name) => !isTab(name));

// Every tab can hold every inner screen, so Back always returns to where it was opened.
const TabStack = ({ tab }: { tab: Tab }): ReactElement => (
  <Stack.Navigator screenOptions={bare}>
    {[tab, ...innerRoutes].map((name) => (
      <Stack.Screen key={name} name={name} component={name === 'dashboard' ? DashboardScreen : LaterScreen} />
    ))}
  </Stack.Navigator>
);

export function Navigation(): ReactElement {
  const store = useAppStore();
  const navigation = useNavigationContainerRef<ParamListBase>();
  const { page } = usePalette();
  const theme = useMemo(() => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: page } }), [page]);

  const takePendingLink = useCallback(() => {
    const link = store.getState().notices.pendingLink;
    const current = link !== null && navigation.isReady() && navigation.getCurrentRoute();
    if (!current) return;
    store.dispatch(linkTaken());
    if (linkOf(current) !== link) navigation.dispatch(actionToOpen(routeOf(link)));
  }, [navigation, store]);
  useEffect(() => store.subscribe(takePendingLink), [store, takePendingLink]);

  return (
    <NavigationContainer
      ref={navigation}
      linking={linking}
      theme={theme}
      onReady={takePendingLink}
      documentTitle={{ formatter: () => settings.townName }}
    >
      <Tabs.Navigator screenOptions={bare} tabBar={(props) => <TabBar {...props} />}>
        {tabs.map((tab) => (
          <Tabs.Screen key={tab} name={stackName(tab)}>
            {() => <TabStack tab={tab} />}
          </Tabs.Screen>
        ))}
      </Tabs.Navigator>
    </NavigationContainer>
  );
}
