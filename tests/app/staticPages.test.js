import { openApp, reopenApp } from '../support/app';
import { network } from '../support/network';
import { phone } from '../support/phone';
import { refresh, see, seeLabel, seeNo, tap } from '../support/resident';
import { sql } from '../support/town';

const htmlOf = async (title) => (await seeLabel(title)).props.source?.html;

test('until the town has written a page it says so, the privacy notice with the facts; then it is kept for offline', async () => {
  await openApp('/accessibility');
  await see('The town has not published its accessibility declaration yet');
  await tap('Back');
  await tap('Privacy notice');
  await see('The town has not published its privacy notice yet');
  await see(/a keyed hash of your e-mail address/);

  await sql(`insert into static_pages (slug, body_html) values ('privacy', '<p>Ask privacy@riverton.example</p>')`);
  await refresh();
  await seeNo(/keyed hash/);
  await reopenApp({ link: '/privacy', meanwhile: () => network.setAirplaneMode(true) });
  await see(/^Last updated|offline/);
  expect(await htmlOf('Privacy notice')).toContain('<a href="mailto:privacy@riverton.example">');
});

test('the declaration that 1.0.0 saved opens offline, and nothing is claimed of a notice that was never fetched', async () => {
  const bodies = [{ id: 'accessibility', bodyHtml: '<p>Partly compliant.</p>', updatedAt: 1_700_000_000_000 }];
  phone.storage.set(
    'resident:declaration',
    JSON.stringify({ version: 1, data: { bodies, checkedAt: 1_700_000_100_000 } }),
  );
  network.setAirplaneMode(true);
  await openApp('/accessibility');
  expect(await htmlOf('Accessibility declaration')).toContain('<p>Partly compliant.</p>');

  await tap('Back');
  await tap('Privacy notice');
  await see('Couldn’t load this');
  await see(/are sent nowhere/);
  await seeNo(/has not published/);
});
