import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
  type ParamListBase,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { createElement, useCallback, useEffect, useMemo, type ReactElement } from 'react';
import { settings } from '@/constants/settings';
import { commonTexts } from '@/constants/texts/common';
import { usePalette } from '@/hooks/usePalette';
import { useAppSelector, useAppStore } from '@/hooks/useStore';
import { linkTaken } from '@/store/activity';
import { selectAreCachesRestored } from '@/store/state';
import { actionToOpen, linking, linkOf, routeOf } from './linking';
import { isTab, routes, stackName, tabs, type RouteName, type RouteParams, type Tab } from './routes';
import { Screen } from './Screen';
import { screens } from './screens';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator();
const Stack = createNativeStackNavigator();

const bare = { headerShown: false };
const innerRoutes = Object.keys(routes).filter((name) => !isTab(name));

function RoutedScreen({ route }: { route: { name: string; params?: object } }): ReactElement {
  const isRestored = useAppSelector((state) => route.name === 'dashboard' || selectAreCachesRestored(state));
  const { id = '', topic } = (route.params ?? {}) as RouteParams;
  if (!isRestored) return <Screen title={commonTexts.loading} />;
  return createElement(screens[route.name as RouteName](), { id: String(id).toLowerCase(), topic });
}

function renderTabBar({ state, navigation }: BottomTabBarProps): ReactElement {
  const selected = tabs[state.index];
  function open(tab: Tab): void {
    // The event returns the open tab's stack to its first screen.
    if (tab === selected)
      navigation.emit({ type: 'tabPress', target: state.routes[state.index]?.key, canPreventDefault: true });
    else navigation.navigate(stackName(tab));
  }
  return <TabBar selected={selected} onPress={open} />;
}

// Every tab can hold every inner screen, so Back always returns to where it was opened.
const TabStack = ({ tab }: { tab: Tab }): ReactElement => (
  <Stack.Navigator screenOptions={bare}>
    {[tab, ...innerRoutes].map((name) => (
      <Stack.Screen key={name} name={name} component={RoutedScreen} />
    ))}
  </Stack.Navigator>
);

export function Navigation({ onReady }: { onReady: () => void }): ReactElement {
  const store = useAppStore();
  const navigation = useNavigationContainerRef<ParamListBase>();
  const { page } = usePalette();
  const theme = useMemo(() => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: page } }), [page]);

  const takePendingLink = useCallback(() => {
    const link = store.getState().activity.pendingLink;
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
      onReady={() => {
        takePendingLink();
        onReady();
      }}
      documentTitle={{ formatter: () => settings.townName }}
    >
      <Tabs.Navigator screenOptions={bare} tabBar={renderTabBar}>
        {tabs.map((tab) => (
          <Tabs.Screen key={tab} name={stackName(tab)}>
            {() => <TabStack tab={tab} />}
          </Tabs.Screen>
        ))}
      </Tabs.Navigator>
    </NavigationContainer>
  );
}
