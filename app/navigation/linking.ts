import {
  CommonActions,
  findFocusedRoute,
  getPathFromState,
  getStateFromPath,
  StackActions,
  type LinkingOptions,
  type NavigationAction,
  type ParamListBase,
} from '@react-navigation/native';
import { appLinkPrefix } from '@/lib/device/links';
import { isTab, routes, stackName, type RouteName } from './routes';

type Route = { name: string; params?: object; path?: string };

// Flat, because a detail has the same link whichever tab's stack it was opened in.
const config = {
  screens: Object.fromEntries(
    Object.entries(routes).map(([name, { path }]) => [
      name,
      { path: path.slice(1), parse: { id: (id: string) => id.toLowerCase() } },
    ]),
  ),
};

/** Drops any query, which would otherwise become the screen's props. */
export function routeOf(link: string): Route {
  try {
    return getStateFromPath(link.replace(/[?#].*/, ''), config)?.routes[0] ?? { name: 'dashboard' };
  } catch {
    // A link cut off in the middle of a percent escape.
    return { name: 'notFound' };
  }
}

export const linkOf = ({ name, params, path }: Route): string =>
  path ?? getPathFromState({ routes: [{ name, params }] }, config);

/** A tab's list is mounted anew, so it opens at its top with its default filter. */
export const actionToOpen = ({ name, params }: Route): NavigationAction =>
  isTab(name)
    ? CommonActions.navigate(stackName(name), { state: { routes: [{ name }] } })
    : StackActions.push(name, params);

function stackUpTo(route: Route): [Route, ...Route[]] {
  const definition = routes[route.name as RouteName];
  if (!('under' in definition)) return [route];
  const inherited = Object.entries(route.params ?? {}).filter(([name]) =>
    routes[definition.under].path.includes(`:${name}`),
  );
  return [...stackUpTo({ name: definition.under, params: Object.fromEntries(inherited) }), route];
}

// A tab that has not been drawn yet has no stack inside it, and stands for its first screen.
function focusedRoute(state: Parameters<typeof findFocusedRoute>[0]): Route {
  const route = findFocusedRoute(state) as Route;
  return route.name in routes ? route : { name: route.name.replace(stackName(''), '') };
}

export const linking: LinkingOptions<ParamListBase> = {
  prefixes: [appLinkPrefix()],
  getStateFromPath: (link) => {
    const stack = stackUpTo(routeOf(link));
    return { routes: [{ name: stackName(stack[0].name), state: { index: stack.length - 1, routes: stack } }] };
  },
  getPathFromState: (state) => linkOf(focusedRoute(state)),
  // A link that arrives while the app runs opens on top, so a half-filled form is not lost.
  // The library would aim the action at the tabs, and it is meant for the open tab's stack.
  getActionFromState: (state) => ({ ...actionToOpen(focusedRoute(state)), target: undefined }) as never,
};
