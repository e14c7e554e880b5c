import fc from 'fast-check';
import Papa from 'papaparse';
import { resultsCsv } from '@/lib/rules/staff/resultsCsv';
import { deserialize } from '@/store/core/storedFormat';
import { staffItems } from '@/store/staff/slice';

test('any text comes back whole from one cell of the export, and no cell starts as a formula', () => {
  const text = fc.string({ unit: fc.constantFrom(...'=+-@ \t\r\n",;\'aé💧'), minLength: 1 });
  fc.assert(
    fc.property(text, text, (question, answer) => {
      const csv = resultsCsv([{ text: question }], { responses: 1, questions: [] }, [
        { id: 'someone', texts: [{ number: 1, answer }] },
      ]);
      const rows = Papa.parse(csv, { delimiter: ',', newline: '\r\n' }).data;
      expect(rows).toHaveLength(3);
      for (const [index, written] of [question, answer].entries()) {
        expect([written, `'${written}`]).toContain(rows[2][index + 1]);
        expect(rows[2][index + 1]).not.toMatch(/^\s*[=+\-@]/);
      }
      expect(csv).not.toContain('someone');
    }),
  );
});

test('two questions with the same text keep their own answers, in the survey’s order', () => {
  const questions = ['Why?', 'Close it?', 'Why?'].map((text, id) => ({ id, text }));
  const totals = [{ id: 1, answered: 2, options: [{ label: 'No', count: 2, percent: 100 }] }];
  const comments = [{ texts: [{ number: 3, answer: 'Too far' }] }, { texts: [{ number: 1, answer: 'Two children' }] }];
  expect(resultsCsv(questions, { responses: 2, questions: totals }, comments).split('\r\n').slice(2)).toEqual([
    '1,Why?,Two children,,,',
    '2,Close it?,No,2,100,2',
    '3,Why?,Too far,,,',
  ]);
});

test('the editor’s lists as version 1 stored them still open', () => {
  const row = { id: 'a', topic: 'alerts', title: 'No water', status: 'active', updatedAt: 5 };
  const data = { items: { a: row }, checkedAt: { 'staff/alerts': 9 }, summary: null };
  expect(deserialize(staffItems.format, JSON.stringify({ version: 1, data }))).toMatchObject(data);
});
