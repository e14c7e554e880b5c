import fc from 'fast-check';
import { mergeCopies } from '@/lib/rules/mergeCopies';

test('whatever each copy added, changed or removed is so in the result', () => {
  const change = fc.constantFrom('none', 'changed', 'removed');
  const history = fc.array(fc.record({ addedBy: fc.constantFrom('base', 'a', 'b'), a: change, b: change }));
  fc.assert(
    fc.property(history, (entries) => {
      const copyAfter = (...writers) => ({
        items: entries.flatMap((entry, id) => {
          const did = (what) => writers.filter((writer) => entry.addedBy === 'base' && entry[writer] === what);
          const isThere = ['base', ...writers].includes(entry.addedBy) && did('removed').length === 0;
          return isThere ? { id, a: did('changed').includes('a'), b: did('changed').includes('b') } : [];
        }),
      });
      const { items } = mergeCopies(copyAfter(), copyAfter('a'), copyAfter('b'));
      expect({ items: items.toSorted((first, second) => first.id - second.id) }).toEqual(copyAfter('a', 'b'));
    }),
  );
});

test('two people are never mixed into one, and a sign-out elsewhere wins', () => {
  const [base, mine] = [{ user: { id: 'ann', role: 'resident' } }, { user: { id: 'ann', role: 'editor' } }];
  for (const user of [null, { id: 'bob', role: 'resident' }])
    expect(mergeCopies(base, mine, { user })).toEqual({ user });
});
