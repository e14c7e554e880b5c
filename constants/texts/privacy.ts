/** Only what the code does. Purposes, periods and rights are for the town's own notice to give. */
export const privacyFacts = [
  {
    title: 'What this app stores on the town’s server',
    facts: [
      {
        icon: 'eye',
        name: 'Reading',
        text: 'Reading needs no account. The app has no advertising and no tracking. Like any server, the town’s sees your internet address, and may log it.',
      },
      {
        icon: 'user',
        name: 'Your account',
        text: 'If you sign in: your e-mail address, and when, from which internet address and on what kind of device you signed in.',
      },
      {
        icon: 'inbox',
        name: 'Your reports',
        text: 'Their text, photos, and address or position. The department that handles a report sees it. Photos are sent without their hidden details, such as where they were taken.',
      },
      {
        icon: 'check-square',
        name: 'Your survey answers',
        text: 'They are kept with your account, so that you answer once. In the app, editors see totals and written answers without names.',
      },
      {
        icon: 'bell',
        name: 'Notifications',
        text: 'If you turn them on or sign in: a random number for this installation, the topics you chose, and the account that is signed in on it. They go after 90 days without use.',
      },
      {
        icon: 'trash-2',
        name: 'If you delete your account',
        text: 'Your account, reports and photos are deleted. Your survey answers stay, with no link to you. While a survey that you answered is open, a keyed hash of your e-mail address is kept, so that it cannot answer twice. The hash has no link to your answers, and goes when the survey closes.',
      },
    ],
  },
  {
    title: 'What it stores only on this device',
    facts: [
      { icon: 'map-pin', name: 'My streets', text: 'The names stay on this device, and are sent nowhere.' },
      {
        icon: 'edit-3',
        name: 'Drafts',
        text: 'What you type into a form, with its photos, until you send it, discard it or sign out. A report that is submitted offline waits until it is sent.',
      },
      {
        icon: 'download',
        name: 'Saved copies',
        text: 'The town’s content, what you have opened or added to your calendar, and your settings. While you are signed in, also your session, reports and answers.',
      },
    ],
  },
] as const;
