export const topics = ['alerts', 'events', 'news', 'surveys'] as const;

export type Topic = (typeof topics)[number];
