import type { ComponentType } from 'react';
import { SignInScreen } from '../auth/SignInScreen';
import { AccessibilityScreen } from '../resident/AccessibilityScreen';
import { AlertScreen } from '../resident/AlertScreen';
import { EditReportScreen } from '../resident/EditReportScreen';
import { EventScreen } from '../resident/EventScreen';
import { MyStreetsScreen } from '../resident/MyStreetsScreen';
import { NewReportScreen } from '../resident/NewReportScreen';
import { NewsItemScreen } from '../resident/NewsItemScreen';
import { NotFoundScreen } from '../resident/NotFoundScreen';
import { NotificationsScreen } from '../resident/NotificationsScreen';
import { PrivacyScreen } from '../resident/PrivacyScreen';
import { ReportScreen } from '../resident/ReportScreen';
import { ReportsScreen } from '../resident/ReportsScreen';
import { SurveyScreen } from '../resident/SurveyScreen';
import { SurveysScreen } from '../resident/SurveysScreen';
import { CreateScreen } from '../staff/CreateScreen';
import { EditScreen } from '../staff/EditScreen';
import { InboxReportScreen } from '../staff/InboxReportScreen';
import { InboxScreen } from '../staff/InboxScreen';
import { DeclarationEditorScreen, PrivacyEditorScreen } from '../staff/PageEditorScreen';
import { StaffListScreen } from '../staff/StaffListScreen';
import { StaffScreen } from '../staff/StaffScreen';
import { AlertsScreen } from '../tabs/AlertsScreen';
import { DashboardScreen } from '../tabs/DashboardScreen';
import { EventsScreen } from '../tabs/EventsScreen';
import { MoreScreen } from '../tabs/MoreScreen';
import { NewsScreen } from '../tabs/NewsScreen';
import type { RouteName, ScreenProps } from './routes';

// Functions, so that a screen's module runs only when that screen is first opened.
export const screens: { [Name in RouteName]: () => ComponentType<ScreenProps<Name>> } = {
  dashboard: () => DashboardScreen,
  events: () => EventsScreen,
  alerts: () => AlertsScreen,
  news: () => NewsScreen,
  more: () => MoreScreen,
  event: () => EventScreen,
  alert: () => AlertScreen,
  newsItem: () => NewsItemScreen,
  surveys: () => SurveysScreen,
  survey: () => SurveyScreen,
  accessibility: () => AccessibilityScreen,
  myStreets: () => MyStreetsScreen,
  privacy: () => PrivacyScreen,
  notifications: () => NotificationsScreen,
  signIn: () => SignInScreen,
  newReport: () => NewReportScreen,
  reports: () => ReportsScreen,
  report: () => ReportScreen,
  reportEditor: () => EditReportScreen,
  staff: () => StaffScreen,
  staffList: () => StaffListScreen,
  staffCreator: () => CreateScreen,
  staffEditor: () => EditScreen,
  declarationEditor: () => DeclarationEditorScreen,
  privacyEditor: () => PrivacyEditorScreen,
  inbox: () => InboxScreen,
  inboxReport: () => InboxReportScreen,
  notFound: () => NotFoundScreen,
};
