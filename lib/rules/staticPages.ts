/** The rows of `static_pages` that the app shows. */
export const pageSlugs = ['accessibility', 'privacy'] as const;

export type PageSlug = (typeof pageSlugs)[number];
