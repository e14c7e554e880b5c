import Papa from 'papaparse';
import { exportTexts } from '@/constants/texts/staff';
import type { Comment, Results } from '../surveys/results';
import type { Question } from '../surveys/survey';

// The library's own pattern misses a text of several lines, and a sign that follows a space.
const FORMULA = /^(\s*[=+\-@＝＋－＠]|[\t\r\n])/;

/** Question by question, so no row holds two answers of one person. */
export function resultsCsv(questions: Question[], results: Results, comments: Comment[]): string {
  const texts = comments.flatMap((comment) => comment.texts);
  const rows = questions.flatMap(({ id, text }, index) => {
    const number = index + 1;
    const totals = results.questions.find((question) => question.id === id);
    return totals
      ? totals.options.map(({ label, count, percent }) => [number, text, label, count, percent, totals.answered])
      : texts.filter((given) => given.number === number).map(({ answer }) => [number, text, answer]);
  });
  const data = [['', exportTexts.responses, '', results.responses], ...rows];
  // Without the byte order mark, Excel misreads accents.
  return Papa.BYTE_ORDER_MARK + Papa.unparse({ fields: exportTexts.columns, data }, { escapeFormulae: FORMULA });
}
