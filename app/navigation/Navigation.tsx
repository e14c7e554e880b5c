import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
  type ParamListBase,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { createElement, useCallback, useEffect, useMemo, type ComponentType, type ReactElement } from 'react';
import { Placeholder } from '@/components/ui/Placeholder';
import { Scroll } from '@/components/ui/Scroll';
import { settings } from '@/constants/settings';
import { usePalette } from '@/hooks/usePalette';
import { useAppSelector, useAppStore } from '@/hooks/useStore';
import { hideSplash } from '@/lib/device/splash';
import { resumeSignIn } from '@/store/account/actions';
import { linkTaken } from '@/store/core/pendingLink';
import { watch } from '@/store/core/watch';
import { selectAreCachesRestored } from '@/store/slices';
import { startListeners } from '@/store/startListeners';
import type { RootState } from '@/store/types';
import { actionToOpen, linking, linkOf, routeOf } from './linking';
import { isTab, routes, stackName, tabs, type RouteName, type StackParamList, type Tab } from './routes';
import { Screen } from './Screen';
import { screens } from './screens';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator();
const Stack = createNativeStackNavigator<StackParamList>();

const bare = { headerShown: false };
const innerRoutes = (Object.keys(routes) as RouteName[]).filter((name) => !isTab(name));

// Someone whose session has expired has not left, and can sign in again where she is.
const selectScreensOwner = ({ account: { user, endedSession } }: RootState): string | null =>
  user?.id ?? (endedSession?.reason === 'expired' ? endedSession.userId : null);

function RoutedScreen({ route }: { route: { name: RouteName; params?: object } }): ReactElement {
  const isRestored = useAppSelector(selectAreCachesRestored);
  // Only when storage is slower than the splash screen's time limit.
  if (!isRestored)
    return (
      <Screen title={settings.townName}>
        <Scroll>
          <Placeholder />
        </Scroll>
      </Screen>
    );
  return createElement(screens[route.name]() as ComponentType<object>, route.params);
}

function renderTabBar({ state, navigation }: BottomTabBarProps): ReactElement {
  const selected = tabs[state.index];
  function open(tab: Tab): void {
    // The event returns the open tab's stack to its first screen, or scrolls that screen to its top.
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

// Mounts with the first screen, which then does not wait for the Supabase client to load.
function Listeners(): null {
  const store = useAppStore();
  useEffect(() => startListeners(store), [store]);
  return null;
}

export function Navigation(): ReactElement {
  const store = useAppStore();
  const navigation = useNavigationContainerRef<ParamListBase>();
  const { page } = usePalette();
  const theme = useMemo(() => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: page } }), [page]);

  const takePendingLink = useCallback(() => {
    const link = store.getState().pendingLink;
    const current = link !== null && navigation.isReady() && navigation.getCurrentRoute();
    if (!current) return;
    store.dispatch(linkTaken());
    if (linkOf(current) !== link) navigation.dispatch(actionToOpen(routeOf(link)));
  }, [navigation, store]);
  useEffect(() => store.subscribe(takePendingLink), [store, takePendingLink]);

  // No screen that one person opened is left for the next.
  useEffect(
    () =>
      watch(store, selectScreensOwner, (_userId, previousId) => {
        // After a deletion on another device her form stays, to say so.
        const wasDeleted = store.getState().account.endedSession?.reason === 'deleted';
        if (previousId === null || wasDeleted || !navigation.isReady()) return;
        navigation.resetRoot({
          index: navigation.getRootState()?.index,
          routes: tabs.map((tab) => ({ name: stackName(tab) })),
        });
      }),
    [store, navigation],
  );

  return (
    <NavigationContainer
      ref={navigation}
      linking={linking}
      theme={theme}
      onReady={() => {
        if (navigation.getCurrentRoute()?.name === 'dashboard') store.dispatch(resumeSignIn());
        takePendingLink();
        hideSplash();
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
      <Listeners />
    </NavigationContainer>
  );
}
