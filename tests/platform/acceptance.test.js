import { openApp, pass, reopenApp } from '../support/app';
import {
  addAlert,
  addDeclaration,
  addEvent,
  addSurvey,
  answerReport,
  fileReport,
  respond,
  setStatus,
} from '../support/content';
import { network } from '../support/network';
import { onAnotherPhone } from '../support/otherPhone';
import { emit, phone } from '../support/phone';
import {
  eventually,
  flip,
  labels,
  openAppAs,
  openTab,
  see,
  seeLabel,
  seeLabels,
  seeNo,
  signInAs,
  submitReport,
  tap,
  texts,
  type,
  typed,
} from '../support/resident';
import { column, person, sql, storedPhoto } from '../support/town';

const tapBanner = () => emit('bannerTap', { notification: { request: phone.banners[0] } });

test('1. Empty install', async () => {
  await openApp();
  for (const line of ['No current alerts', 'No upcoming events', 'No news yet', 'No open surveys']) await see(line);
  await seeLabels(/^0 /, ['0 Current alerts', '0 Upcoming events', '0 Recent news', '0 Open surveys']);
  expect(phone.askedFor).toEqual([]);
});

test('2. Publishing an alert', async () => {
  await openApp('/notifications');
  await flip('Alerts');
  await eventually(async () => expect(await column('select topics from devices')).toEqual([['alerts']]));

  await onAnotherPhone(async () => {
    await openAppAs(await person('editor'), '/staff');
    await tap('Manage alerts');
    await tap('New alert');
    await type('Title', 'Burst main');
    await type('Area', 'Old Town');
    await type('Description', 'The supply is off.');
    await tap('Critical');
    await tap('Outage');
    await tap('Publish');
    await tap('Publish now');
    await see(/^Published\./);
  });

  await pass(60_000);
  expect(phone.banners.map(({ content }) => [content.title, content.body])).toEqual([
    ['Burst main', 'Critical alert · Old Town'],
  ]);
  tapBanner();
  await see('The supply is off.');
});

test('3. Alert status change', async () => {
  const alert = await addAlert();
  await openApp('/alerts');
  await see('No water');
  await setStatus('alerts', alert, 'resolved');
  await pass(100);
  await tap('Refresh');
  await see('No current alerts');
  await tap('Resolved');
  await tap(/No water/);
  await see('Status history');
  expect(texts(/^(Status history|Active|Resolved)$/).slice(-3)).toEqual(['Status history', 'Resolved', 'Active']);
});

test('4. Event filters', async () => {
  await addEvent({ title: 'Event: concert' });
  await addEvent({ title: 'Event: play' });
  await addEvent({ title: 'Event: run', category: 'sporting' });
  await openApp('/events');
  await see('Event: play');
  await tap('Sporting');
  await pass(100);
  expect(texts(/^Event:/)).toEqual(['Event: run']);
});

test('5. Add to calendar, denied', async () => {
  phone.refuses.add('calendar');
  await openApp(`/events/${(await addEvent()).id}`);
  await tap('Add to calendar');
  await see(/^The event was not added, because calendar access was refused/);
  expect(phone.calendarEvents).toEqual([]);
});

test('6. Survey sign-in redirect', async () => {
  const survey = await addSurvey();
  await openApp();
  await tap(/Take part$/);
  await tap('Trees');
  await type('Anything else?', 'More benches');
  await tap('Submit');
  await signInAs({ email: 'newcomer@example.org' });
  expect(await seeLabel('Trees')).toBeChecked();
  expect(await typed('Anything else?')).toBe('More benches');
  await tap('Submit');
  await see('Thank you');
  expect(await column('select answers from responses')).toEqual([
    survey.answers({ single: 'Trees', text: 'More benches' }),
  ]);
});

test('7. Duplicate survey response', async () => {
  const [survey, resident] = [await addSurvey(), await person()];
  await respond(resident, survey, { single: 'Playground', text: 'Swings' });
  await openAppAs(resident);
  await openTab('Dashboard');
  await tap(/You have responded$/);
  await see('You have already responded.');
  expect(await seeLabel('Playground')).toBeChecked();
  expect(await seeLabel('Trees')).toBeDisabled();
  expect((await seeLabel('Anything else?')).props).toMatchObject({ value: 'Swings', readOnly: true });
  expect(labels('Submit')).toEqual([]);
});

test('8. Offline report', async () => {
  await openAppAs(await person());
  await see('No reports yet');
  network.setAirplaneMode(true);
  await submitReport({ photos: ['the lamp', 'the post'] });
  await see('Your report is queued');
  await tap('My reports');
  await see('Queued');

  network.setAirplaneMode(false);
  await seeLabel(/^R-\d{4}-000001, Street lighting, .*Submitted/);
  await seeNo('Queued');
  const [report] = await sql('select status, photo_keys from reports');
  expect(report.status).toBe('submitted');
  expect((await Promise.all(report.photo_keys.map(storedPhoto))).map(String)).toEqual([
    'jpeg of the lamp',
    'jpeg of the post',
  ]);
});

test('9. Report routing and notification', async () => {
  await openAppAs(await person());
  await submitReport();
  await see('It has gone to: Street lighting.');

  await onAnotherPhone(async () => {
    await openAppAs(await person('dispatcher', 'Roads'), '/staff/inbox');
    await see('No reports for your department');
  });
  await onAnotherPhone(async () => {
    await openAppAs(await person('dispatcher', 'Street lighting'), '/staff/inbox');
    await tap(/The lamp is dark/);
    await tap('Accepted');
    await tap('Post update');
    await see('Keep: Accepted');
  });

  await pass(60_000);
  expect(phone.banners.map(({ content }) => content.body)).toEqual(['Your report · Accepted']);
  tapBanner();
  await see('History and replies');
  await see('Accepted');
});

test('10. Report validation', async () => {
  phone.refuses.add('location');
  await openApp('/report');
  await tap('Waste');
  await type('Description', 'A sofa has been dumped here.');
  await tap('Use my position');
  await see(/^Location access was refused/);
  await tap('Submit');
  await see('Enter an address of at least 5 characters, or use your position.');
});

test('11. Report locking', async () => {
  const resident = await person();
  const report = await fileReport(resident);
  await openAppAs(resident);
  await tap(/The lamp is dark/);
  await seeLabel('Edit');
  await seeLabel('Delete');
  await tap('Back');

  await answerReport(await person('dispatcher', 'Street lighting'), report, 'accepted');
  await tap(/The lamp is dark/);
  await see('Accepted');
  expect(labels(/^(Edit|Delete)$/)).toEqual([]);
});

test('12. Accessibility declaration', async () => {
  await addDeclaration('<p>We aim to serve everyone.</p>');
  await openApp('/accessibility');
  await seeLabel('Accessibility declaration');
  await reopenApp({ meanwhile: () => network.setAirplaneMode(true) });
  await openTab('More');
  await tap('Accessibility declaration');
  await see('You are offline');
  expect((await seeLabel('Accessibility declaration')).props.source.html).toContain('<p>We aim to serve everyone.</p>');
});
