import fc from 'fast-check';
import { changedFields, mergeValue, rebase } from '@/lib/rules/merge';

const word = fc.constantFrom('a', 'b', 'c');
const fields = fc.record({ title: word, venue: word, start: word });
const entries = (...ids) =>
  fc.uniqueArray(fc.record({ id: fc.constantFrom(...ids), text: word }, { noNullPrototype: true }), {
    selector: ({ id }) => id,
  });

test('a field waits for a choice exactly when both changed it differently, and no other change is lost', () => {
  fc.assert(
    fc.property(fields, fields, fields, (base, mine, theirs) => {
      const next = rebase({ base, mine, theirs });
      const shown = { ...mine, ...next.taken };
      const waiting = changedFields(next.base, theirs);
      for (const name of Object.keys(base)) {
        expect(name in waiting).toBe(new Set([base[name], mine[name], theirs[name]]).size === 3);
        expect(shown[name]).toBe(mine[name] === base[name] ? theirs[name] : mine[name]);
      }
      expect(rebase({ base: next.base, mine: shown, theirs })).toEqual({ base: next.base, taken: {} });
    }),
  );
});

test('in a list, an entry that one writer added, reworded or removed stays so, whoever wins', () => {
  const shared = ['1', '2', '3'];
  const lists = fc.record({ base: entries(...shared), mine: entries(...shared, 'm'), theirs: entries(...shared, 't') });
  fc.assert(
    fc.property(lists, fc.constantFrom('mine', 'theirs'), (versions, winner) => {
      const merged = mergeValue(versions, winner);
      expect(new Set(merged.map(({ id }) => id)).size).toBe(merged.length);
      for (const id of [...shared, 'm', 't']) {
        const textIn = (list) => list.find((entry) => entry.id === id)?.text;
        const [base, mine, theirs] = [versions.base, versions.mine, versions.theirs].map(textIn);
        expect(textIn(merged)).toBe(mine === base ? theirs : theirs === base ? mine : textIn(versions[winner]));
      }
    }),
  );
});

test('one writer’s new order is kept beside the other’s new entry', () => {
  const [one, two, three] = ['1', '2', '3'].map((id) => ({ id }));
  const versions = { base: [one, two], mine: [two, one], theirs: [one, two, three] };
  expect(mergeValue(versions, 'theirs')).toEqual([two, one, three]);
});
