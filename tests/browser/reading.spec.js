import { button, shown, test } from '../support/browser/fixtures';
import { inEveryLook, inspect } from '../support/browser/inspection';
import { addEvent, inDays } from '../support/content';

const description =
  'Stalls, a brass band and the duck race. Book a pitch on 0800 555 0142 or at www.riverton.example/events/summer-fair/pitches, or write to events@riverton.example. A pitch costs £12.50.';

inEveryLook(() => {
  test('events with links, whole days or an end, and the privacy facts', async ({ page }) => {
    const days = { starts_at: new Date(2090, 5, 1), ends_at: new Date(2090, 5, 4) };
    await page.goto(`/events/${(await addEvent({ title: 'Summer fair', description, ...days })).id}`);
    await button(page, 'Add to calendar').waitFor();
    await inspect(page, 'event-whole-days');

    await page.goto(`/events/${(await addEvent({ starts_at: inDays(-3) })).id}`);
    await shown(page, 'This event is over.').waitFor();
    await inspect(page, 'event-over');

    await page.goto('/privacy');
    await shown(page, /has not published/).waitFor();
    await inspect(page, 'privacy-unwritten');
  });
});
