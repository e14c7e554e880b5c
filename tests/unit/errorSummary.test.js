import fc from 'fast-check';
import * as v from 'valibot';
import { errorSummary } from '@/lib/rules/errorSummary';
import { asFailure, Failure } from '@/lib/rules/failure';

function thrownBy(work) {
  try {
    work();
  } catch (error) {
    return error;
  }
}

test('a failure names its cause: a Postgres code, a rejected field, or the place of a fault', () => {
  expect(errorSummary(new Failure('server', { cause: { code: '57014' } }))).toBe('Failure server, caused by 57014');
  expect(errorSummary(thrownBy(() => v.parse(v.object({ severity: v.number() }), { severity: 'x' })))).toBe(
    'invalid severity',
  );
  expect(errorSummary(asFailure(thrownBy(() => null.title)))).toMatch(
    /^Failure app, caused by TypeError\n.*errorSummary\.test\.js/,
  );
});

test('whatever a person typed, no summary holds it', () => {
  fc.assert(
    fc.property(fc.string(), fc.string(), (before, after) => {
      const text = `${before}\n    at SECRET:1:1\n${after}`;
      const causes = [
        { code: '23514', message: text, details: text },
        new Error(text),
        text,
        thrownBy(() => JSON.parse(`SECRET${text}`)),
        thrownBy(() => v.parse(v.object({ title: v.number() }), { title: text })),
      ];
      for (const cause of causes) expect(errorSummary(asFailure(cause))).not.toContain('SECRET');
    }),
  );
});
