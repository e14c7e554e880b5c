import { links } from '@/constants/links';

export const tabs = ['dashboard', 'events', 'alerts', 'news', 'more'] as const;

/** `under` is the screen that Back leads to when the link is opened cold. */
export const routes = {
  dashboard: { path: links.dashboard },
  events: { path: links.events },
  alerts: { path: links.alerts },
  news: { path: links.news },
  more: { path: links.more },
  event: { path: links.event(':id'), under: 'events' },
  alert: { path: links.alert(':id'), under: 'alerts' },
  newsItem: { path: links.newsItem(':id'), under: 'news' },
  surveys: { path: links.surveys, under: 'more' },
  survey: { path: links.survey(':id'), under: 'surveys' },
  accessibility: { path: links.accessibility, under: 'more' },
  notFound: { path: '/*', under: 'dashboard' },
} as const;

export type Tab = (typeof tabs)[number];
export type RouteName = keyof typeof routes;
export type LaterRouteName = Exclude<RouteName, 'dashboard'>;
export type RouteParams = { id: string; topic: string };

export const isTab = (name: string): name is Tab => tabs.includes(name as Tab);

export const stackName = (tab: string): string => `${tab}Tab`;
