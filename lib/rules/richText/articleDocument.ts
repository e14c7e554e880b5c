import { escape } from 'html-escaper';
import type { Palette } from '@/constants/palette';
import { linkedHtml } from './linkedHtml';
import { safeHtml } from './safeHtml';

export type Article = { title: string; caption: string; coverUrl?: string; bodyHtml: string };

type Look = { palette: Palette; textScale: number; bottomSpace: number; ownPicturesUrl: string; country: string };

// A picture has an ::after only when it failed to load, and there it hides the broken-picture sign.
const styles = ({ palette, textScale, bottomSpace }: Look): string => `
html { background: ${palette.page}; color: ${palette.ink}; -webkit-text-size-adjust: none;
  font: ${15 * textScale}px/1.55 Inter, -apple-system, Roboto, sans-serif }
body { box-sizing: border-box; max-width: 640px; margin: 0 auto; padding: 16px 16px ${bottomSpace}px; overflow-wrap: break-word }
h1, h2, h3, h4, h5, h6 { font-size: 1.13rem; line-height: 1.3; margin: 20px 0 8px }
h1, h2, h3, h4, h5, h6, b, strong, th { font-weight: 600 }
header h1 { font-size: 1.33rem; margin: 0 }
header p { color: ${palette.muted}; font-size: 0.87rem; margin: 4px 0 16px }
a[href] { color: ${palette.brand} }
a[href^="tel:"] { display: inline-block }
img { max-width: 100%; position: relative }
img::after { content: attr(alt); position: absolute; inset: 0; background: ${palette.page}; color: ${palette.muted} }
.cover { height: 190px; border-radius: 16px; margin-bottom: 16px; background: ${palette['info-wash']} center / cover }
table { display: block; overflow-x: auto; border-collapse: collapse }
td, th { border: 1px solid ${palette.line}; padding: 8px 12px; text-align: left }
th, pre { background: ${palette.field} }
pre { white-space: pre-wrap }
ul, ol { padding-left: 1.5em }
blockquote { margin: 0; padding-left: 12px; border-left: 3px solid ${palette.brand} }`;

/** A whole page, heading included: with scripts off its height cannot be measured, so it scrolls by itself. */
export function articleDocument({ title, caption, coverUrl, bodyHtml }: Article, look: Look): string {
  const policy = `default-src 'none'; style-src 'unsafe-inline'; img-src ${new URL(look.ownPicturesUrl).origin}`;
  // As a background, a cover that fails to load leaves a tinted box and no broken-picture sign.
  const cover = coverUrl
    ? `<div class="cover" style="background-image: url(${escape(JSON.stringify(coverUrl))})"></div>`
    : '';
  return `<!doctype html><html lang="en"><head><meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${policy}">
<meta name="viewport" content="width=device-width, initial-scale=1"><base target="_blank">
<title>${escape(title)}</title><style>${styles(look)}</style></head>
<body><main><header>${cover}<h1>${escape(title)}</h1><p>${escape(caption)}</p></header>
${linkedHtml(safeHtml(bodyHtml, look.ownPicturesUrl), look.country)}</main></body></html>`;
}
