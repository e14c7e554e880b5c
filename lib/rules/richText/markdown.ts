import MarkdownIt, { type StateBlock, type StateInline } from 'markdown-it';
import { linkTarget } from '../links/addresses';
import { safeHtml } from './safeHtml';

const LINK = /\[[^[\]]+\]\([^\s)][^\s[]*\)/y;
// In "Hurry![Book here](…)" the mark ends a sentence.
const PICTURE = /(?<!\S)!\[[^[\]]*\]\([^\s)][^\s[]*\)/y;
const BOLD = /(?<!\*)\*\*(?!\*)/y;
const DASH_ITEM = /^-\s+[^\s-]/;
// Past its own limit of 20, two levels to a list, the library drops the rest of the text.
const DEEPEST = 12;
const HEADING = /^#+\s+.*[^#\s]\s*$/;

// Without its indent, or the dash of the list item that it is in.
const lineAt = ({ src, bMarks, tShift, eMarks }: StateBlock, line: number): string =>
  src.slice(bMarks[line]! + tShift[line]!, eMarks[line]).trim();

const cellCount = (row: string): number => row.replace(/^\||\|$/g, '').split('|').length;

// The library would drop the cells that the header has no column for.
function hasRoomForEveryCell(state: StateBlock, header: number): boolean {
  const columns = cellCount(lineAt(state, header));
  for (let line = header; line < state.lineMax && !state.isEmpty(line); line += 1) {
    if (cellCount(lineAt(state, line)) > columns) return false;
  }
  return true;
}

const parser = new MarkdownIt('zero', { breaks: true }).enable('newline');
parser.normalizeLink = (url) => linkTarget(url) ?? '';
parser.validateLink = (url) => url !== '';

/** Turns on one of the library's rules, but only where `applies`: each also knows marks that people type as text. */
function allowBlock(name: string, ends: string[], applies: (state: StateBlock, line: number) => boolean): void {
  const [rule] = new MarkdownIt('zero').enable(name).block.ruler.getRules('');
  parser
    .enable(name)
    .block.ruler.at(
      name,
      (state, line, end, silent) =>
        rule!(state, line, end, true) && applies(state, line) && rule!(state, line, end, silent),
      { alt: ends },
    );
}

function allowInline(name: string, pattern: RegExp): void {
  const rule = new MarkdownIt('zero').enable(name).inline.ruler.getRules('').at(-1);
  parser.enable(name).inline.ruler.at(name, (state: StateInline, silent) => {
    pattern.lastIndex = state.pos;
    return pattern.test(state.src) && rule!(state, silent);
  });
}

// The library's names for the blocks that a rule may end. A table's end is filed under "blockquote".
const ANY_BLOCK = ['paragraph', 'blockquote'];

allowBlock('heading', ANY_BLOCK, (state, line) => HEADING.test(lineAt(state, line)));
allowBlock('list', ANY_BLOCK, (state, line) => state.level < DEEPEST && DASH_ITEM.test(lineAt(state, line)));
allowBlock('table', ['paragraph'], hasRoomForEveryCell);
allowInline('emphasis', BOLD);
allowInline('link', LINK);
allowInline('image', PICTURE);

/** Bold, headings, dash lists, links, tables and the town's own pictures are markup. All else stays as typed. */
export const htmlOfMarkdown = (source: string, ownPicturesUrl: string): string =>
  safeHtml(parser.render(source), ownPicturesUrl);
