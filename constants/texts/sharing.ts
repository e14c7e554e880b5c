export const sharingTexts = {
  share: 'Share',
  copied: 'Copied. Paste it where you want to share it.',
  failed: 'Couldn’t share this.',
  alertTitle: (state: string, title: string): string => `${state}: ${title}`,
  from: (when: string): string => `From ${when}`,
  expectedEnd: (when: string): string => `Expected to end ${when}`,
  resolved: (when: string): string => `Resolved ${when}`,
  note: (when: string, note: string): string => `Update, ${when}: ${note}`,
  source: (town: string): string => `From the ${town} app`,
};
