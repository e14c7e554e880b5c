export const notificationTexts = {
  title: 'Notification settings',
  topicsTitle: 'Notify me of',
  topics: { alerts: 'Alerts', events: 'Events', news: 'News', surveys: 'Surveys' },
  quietHours: 'Quiet hours',
  quietHelp: '22:00–07:00. Only critical alerts get through.',
  onlyWhileOpen:
    'Notifications arrive only while the app is open. A closed app gets none, so open it to check for alerts.',
  reportsNote: 'Updates on your own reports need no setting.',
  refused:
    'Notifications are not allowed for this app, so these stay off. You can allow them in your phone’s settings.',
  notRegistered: 'Your choice is saved, and takes effect once the town’s server can be reached.',
  channels: { critical: 'Critical alerts', general: 'Town updates' },
  kinds: {
    critical: 'Critical alert',
    alerts: 'Alert',
    events: 'New event',
    news: 'News',
    surveys: 'New survey',
    reports: 'Your report',
  },
};
