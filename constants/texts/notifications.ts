export const notificationTexts = {
  title: 'Notification settings',
  topicsTitle: 'Notify me of',
  topics: { alerts: 'Alerts', events: 'Events', news: 'News', surveys: 'Surveys' },
  quietHours: 'Quiet hours',
  quietHelp: '22:00–07:00. Only critical alerts get through.',
  howOften: {
    android:
      'With the app open, notifications arrive within a minute. Closed, it checks about every 15 minutes, and less often while Android saves battery. In an emergency, open the app.',
    ios: 'With the app open, notifications arrive within a minute. Closed, it checks only when iOS chooses, often just at night, and not after you swipe it away. In an emergency, open the app.',
    web: 'In a browser, notifications arrive only while this page is open and in front.',
  },
  reportsNote: 'Updates on your own reports need no setting.',
  refused:
    'Notifications are not allowed for this app, so these stay off. You can allow them in your phone’s settings.',
  openSettings: 'Open phone settings',
  alertsOn: 'Alert notifications are on.',
  alertsRefused: 'Notifications are not allowed for this app. You can allow them in your phone’s settings.',
  notRegistered: 'Your choice is saved, and takes effect once the town’s server can be reached.',
  channels: { critical: 'Critical alerts', general: 'Town updates' },
  resolved: (title: string): string => `Resolved: ${title}`,
  noLongerCritical: 'No longer critical',
  newArea: (area: string): string => `Area now: ${area}`,
  since: (when: string): string => `Since ${when}`,
  kinds: {
    critical: 'Critical alert',
    alerts: 'Alert',
    events: 'New event',
    news: 'News',
    surveys: 'New survey',
    reports: 'Your report',
  },
};
