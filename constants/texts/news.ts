export const newsTexts = {
  title: 'News',
  kinds: { article: 'Article', announcement: 'Announcement', news: 'News' },
};
