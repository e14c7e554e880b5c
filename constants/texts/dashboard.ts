import { counted } from './numbers';

export const dashboardTexts = {
  greetings: { morning: 'Good morning', afternoon: 'Good afternoon', evening: 'Good evening' },
  offlineHelp: 'You are offline. Alerts, events and news will load as soon as you are connected.',
  alerts: {
    title: 'Alerts',
    all: 'All alerts',
    tile: (count: number): string => (count === 1 ? 'Current alert' : 'Current alerts'),
    empty: 'No current alerts',
    failed: 'Couldn’t check for alerts',
    emptyAsOf: (when: string): string => `No alerts as of ${when}`,
    incomplete: 'This list is incomplete: an alert could not be read. Update the app if this stays.',
    heading: (count: number, critical: number): string => `${counted(count, 'alert')} · ${critical} critical`,
    planned: 'Planned',
    resolved: (count: number): string => `${count} resolved`,
    marked: (count: number, mark: string): string => `${count} ${mark.toLowerCase()}`,
    showMore: (count: number): string => `Show ${count} more`,
    showFewer: 'Show fewer',
    notShown: (count: number): string => `${counted(count, 'more alert')} in the full list`,
    dismiss: (count: number): string => (count === 1 ? 'Dismiss' : 'Dismiss all'),
  },
  invitations: {
    notifications: {
      title: 'Turn on alert notifications',
      text: 'They are off, so a new alert shows only when you look.',
    },
    streets: { title: 'Add your street', text: 'Alerts that name it come first. It stays on this phone.' },
    dismiss: (title: string): string => `Dismiss: ${title}`,
  },
  events: {
    title: 'Next events',
    all: 'All events',
    tile: (count: number): string => (count === 1 ? 'Upcoming event' : 'Upcoming events'),
    empty: 'No upcoming events',
    failed: 'Couldn’t check for events',
  },
  news: {
    title: 'Latest news',
    all: 'All news',
    tile: (): string => 'Recent news',
    empty: 'No news yet',
    failed: 'Couldn’t check for news',
  },
  surveys: {
    title: 'Open survey',
    titleOfSeveral: 'Open surveys',
    all: 'All surveys',
    tile: (count: number): string => (count === 1 ? 'Open survey' : 'Open surveys'),
    empty: 'No open surveys',
    failed: 'Couldn’t check for surveys',
  },
};
