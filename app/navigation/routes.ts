import { links } from '@/constants/links';
import { topics, type Topic } from '@/lib/rules/topics';

const TOPIC = `:topic(${topics.join('|')})`;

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
  myStreets: { path: links.myStreets, under: 'more' },
  privacy: { path: links.privacy, under: 'more' },
  notifications: { path: links.notifications, under: 'more' },
  signIn: { path: links.signIn, under: 'more' },
  newReport: { path: links.newReport, under: 'more' },
  reports: { path: links.reports, under: 'more' },
  report: { path: links.report(':id'), under: 'reports' },
  reportEditor: { path: links.reportEditor(':id'), under: 'report' },
  staff: { path: links.staff, under: 'more' },
  staffList: { path: links.staffList(TOPIC), under: 'staff' },
  staffCreator: { path: links.staffCreator(TOPIC), under: 'staffList' },
  staffEditor: { path: links.staffEditor(TOPIC, ':id'), under: 'staffList' },
  declarationEditor: { path: links.declarationEditor, under: 'staff' },
  privacyEditor: { path: links.privacyEditor, under: 'staff' },
  inbox: { path: links.inbox, under: 'staff' },
  inboxReport: { path: links.inboxReport(':id'), under: 'inbox' },
  notFound: { path: '/*', under: 'dashboard' },
} as const;

export type Tab = (typeof tabs)[number];
export type RouteName = keyof typeof routes;

type ParamsByRoute = Record<
  'event' | 'alert' | 'newsItem' | 'survey' | 'report' | 'reportEditor' | 'inboxReport',
  { id: string }
> &
  Record<'staffList' | 'staffCreator', { topic: Topic }> & { staffEditor: { topic: Topic; id: string } };

/** A screen's props are its route's parameters. */
export type ScreenProps<Name extends RouteName> = Name extends keyof ParamsByRoute ? ParamsByRoute[Name] : object;

export type StackParamList = {
  [Name in RouteName]: Name extends keyof ParamsByRoute ? ParamsByRoute[Name] : undefined;
};

export const isTab = (name: string): name is Tab => tabs.includes(name as Tab);

export const stackName = (tab: string): string => `${tab}Tab`;
