import Papa from 'papaparse';
import { exportTexts } from '@/constants/texts/staff';
import type { Comment, Results } from '../surveys/results';

// The library's own pattern misses a text of several lines, and a sign that follows a space.
const FORMULA = /^(\s*[=+\-@＝＋－＠]|[\t\r\n])/;

/** Totals, then free text by question, so no row holds two answers of one person. */
export function resultsCsv({ responses, questions }: Results, comments: Comment[]): string {
  const totals = questions.flatMap(({ text, answered, options }) =>
    options.map(({ label, count, percent }) => [text, label, count, percent, answered]),
  );
  const texts = comments.flatMap((comment) => comment.texts);
  const freeText = [...new Set(texts.map(({ question }) => question))].flatMap((asked) =>
    texts.filter(({ question }) => question === asked).map(({ answer }) => [asked, answer]),
  );
  const data = [[exportTexts.responses, '', responses], ...totals, ...freeText];
  // Without the byte order mark, Excel misreads accents.
  return Papa.BYTE_ORDER_MARK + Papa.unparse({ fields: exportTexts.columns, data }, { escapeFormulae: FORMULA });
}
