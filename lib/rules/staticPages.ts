/** The rows of `static_pages` that the app shows. */
export type PageSlug = 'accessibility' | 'privacy';
