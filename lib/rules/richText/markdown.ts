import { marked } from 'marked';
import { safeHtml } from './safeHtml';

/** A line break stays one, and what only looks like a tag, such as <Mill Street>, stays as text. */
export const htmlOfMarkdown = (source: string, ownPicturesUrl: string): string =>
  safeHtml(marked.parse(source, { async: false, breaks: true }), ownPicturesUrl, 'text');
