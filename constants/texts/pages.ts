export const pageTexts = {
  titles: { accessibility: 'Accessibility declaration', privacy: 'Privacy notice' },
  shortTitles: { accessibility: 'Accessibility', privacy: 'Privacy' },
  updated: (date: string): string => `Updated ${date}`,
  unwritten: {
    accessibility: 'The town has not published its accessibility declaration yet',
    privacy: 'The town has not published its privacy notice yet',
  },
};
