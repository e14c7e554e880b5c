import fc from 'fast-check';
import Papa from 'papaparse';
import { resultsCsv } from '@/lib/rules/staff/resultsCsv';
import { deserialize } from '@/store/core/storedFormat';
import { staffItems } from '@/store/staff/slice';

test('any text comes back whole from one cell of the export, and no cell starts as a formula', () => {
  const text = fc.string({ unit: fc.constantFrom(...'=+-@ \t\r\n",;\'aé💧'), minLength: 1 });
  fc.assert(
    fc.property(text, text, (question, answer) => {
      const csv = resultsCsv({ responses: 1, questions: [] }, [{ id: 'someone', texts: [{ question, answer }] }]);
      const rows = Papa.parse(csv, { delimiter: ',', newline: '\r\n' }).data;
      expect(rows).toHaveLength(3);
      for (const [index, written] of [question, answer].entries()) {
        expect([written, `'${written}`]).toContain(rows[2][index]);
        expect(rows[2][index]).not.toMatch(/^\s*[=+\-@]/);
      }
      expect(csv).not.toContain('someone');
    }),
  );
});

test('the editor’s lists as version 1 stored them still open', () => {
  const row = { id: 'a', topic: 'alerts', title: 'No water', status: 'active', updatedAt: 5 };
  const data = { items: { a: row }, checkedAt: { 'staff/alerts': 9 }, summary: null };
  expect(deserialize(staffItems.format, JSON.stringify({ version: 1, data }))).toMatchObject(data);
});
