import fc from 'fast-check';
import { countNow } from '@/lib/rules/dashboard/summary';
import { listed, withdrawnIds } from '@/lib/rules/listing';
import { allNews, recentNews } from '@/lib/rules/news/listings';
import { withinStorageBudget } from '@/lib/rules/storageBudget';
import { ReplyOrder } from '@/store/core/reads/ReplyOrder';
import { HOUR, listOf, nearNow, NOW } from '../support/arbitraries';

const ids = (items) => items.map(({ id }) => id);
const news = listOf({ publishedAt: nearNow(300), isSaved: fc.boolean(), isLive: fc.boolean() });

test('paging through a list withdraws exactly the saved items that the server no longer has', () => {
  fc.assert(
    fc.property(news, fc.integer({ min: 1, max: 6 }), (all, size) => {
      const saved = all.filter(({ isSaved }) => isSaved);
      const live = listed(allNews, all, NOW).filter(({ isLive }) => isLive);
      const withdrawn = [];
      for (let from = 0; from <= live.length; from += size) {
        const items = live.slice(from, from + size);
        const page = { items, ids: ids(items), more: items.length === size, serverTime: NOW };
        withdrawn.push(...withdrawnIds(saved, allNews, page, live[from - 1]));
      }
      expect(withdrawn.sort()).toEqual(ids(saved.filter(({ isLive }) => !isLive)).sort());
    }),
  );
});

test('offline, a count stays between the truth and the server’s last word, and is exact when all is held', () => {
  fc.assert(
    fc.property(news, fc.nat(400), (all, hoursLater) => {
      const later = NOW + hoursLater * HOUR;
      const [total, truth] = [NOW, later].map((time) => listed(recentNews, all, time).length);
      const summary = { total, checkedAt: NOW, isComplete: total <= 6 };
      const count = countNow(summary, recentNews, listed(allNews, all, NOW).slice(0, 6), later);
      expect(count).toBeGreaterThanOrEqual(truth);
      expect(count).toBeLessThanOrEqual(summary.isComplete ? truth : total);
    }),
  );
});

test('however replies arrive or fail, the one asked for last has the last word', () => {
  const arrivals = fc.shuffledSubarray([0, 1, 2, 3, 4, 5], { minLength: 1 });
  fc.assert(
    fc.property(arrivals, arrivals, (order, failing) => {
      const replies = new ReplyOrder();
      const tickets = Array.from({ length: 6 }, () => replies.begin());
      let [shown, newest] = [-1, -1];
      for (const index of order) {
        if (failing.slice(0, 2).includes(index)) replies.abandon(tickets[index]);
        else {
          replies.settle(tickets[index], () => (shown = index));
          newest = Math.max(newest, index);
        }
        expect(shown).toBe(newest);
      }
    }),
  );
});

test('whatever the script, what is kept under one key is below 1 MB, and includes the first item', () => {
  const text = fc.tuple(fc.constantFrom('a', 'ř', '水', '💧', '"', '\u0001'), fc.nat(50_000));
  const property = fc.property(fc.array(text, { minLength: 1, maxLength: 40, size: 'max' }), (shapes) => {
    const texts = shapes.map(([character, length]) => ({ text: character.repeat(length) }));
    const kept = withinStorageBudget(texts);
    expect(Buffer.byteLength(JSON.stringify(kept))).toBeLessThan(1_000_000);
    expect(kept[0]).toBe(texts[0]);
  });
  fc.assert(property, { numRuns: 25 });
});
