import { randomUUID } from 'node:crypto';
import { addSurvey, answerReport, fileReport, respond, setStatus, uploadPhoto } from '../support/content';
import { anonymous, call, codeSentTo, column, newAuth, person, photoKeysOf, sql } from '../support/town';

const deleteAccount = async ({ client }) => (await client.functions.invoke('delete-account')).data;

test('a new account is a resident, whatever its metadata says', async () => {
  const auth = newAuth();
  await auth.signInWithOtp({ email: 'sly@example.org', options: { data: { role: 'editor' } } });
  expect(await sql('select email, role from users')).toEqual([{ email: 'sly@example.org', role: 'resident' }]);
});

test('a password that someone else set for an address is of no use once its owner signs in', async () => {
  const auth = newAuth();
  const claim = { email: 'clerk@example.org', password: randomUUID() };
  await auth.signUp(claim);
  const owner = await auth.verifyOtp({ email: claim.email, token: await codeSentTo(claim.email), type: 'email' });

  expect(owner.data.user.email).toBe(claim.email);
  expect((await auth.signInWithPassword(claim)).data.session).toBeNull();
});

test('two respondents delete their accounts: both responses still count, their reports and photos are gone', async () => {
  const survey = await addSurvey({ results_public: true });
  const [leavers, stayer] = [[await person(), await person()], await person()];
  const kept = await fileReport(stayer, { photos: 1 });
  for (const leaver of leavers) {
    await respond(leaver, survey, { single: 'Trees' });
    await setStatus('reports', await fileReport(leaver, { photos: 2 }), 'accepted');
    await uploadPhoto(leaver.client, `${leaver.id}/${randomUUID()}/never-filed.jpg`);
    await leaver.client.functions.invoke('register-device', { body: { id: leaver.id, topics: [] } });
    expect(await photoKeysOf(leaver)).toHaveLength(3);
  }
  await setStatus('surveys', survey, 'closed');

  for (const leaver of leavers) {
    expect([await deleteAccount(leaver), await deleteAccount(leaver)]).toEqual([{ done: true }, { done: true }]);
    expect(await photoKeysOf(leaver)).toEqual([]);
  }
  expect((await call(anonymous, 'survey_results', { survey: survey.id })).rows[0].responses).toBe(2);
  expect(await column('select user_id from responses union all select user_id from devices')).toEqual([
    null,
    null,
    null,
    null,
  ]);
  expect(await column('select id from reports union all select id from auth.users')).toEqual([kept.id, stayer.id]);
  expect(await photoKeysOf(stayer)).toEqual(kept.photo_keys);
});

test('deleting the account gives no second vote, and the hash of the address goes when the survey closes', async () => {
  const [closing, expiring, unanswered] = [await addSurvey(), await addSurvey(), await addSurvey()];
  const [ann, bob] = [await person(), await person()];
  for (const survey of [closing, expiring]) await respond(ann, survey, { single: 'Trees' });
  await deleteAccount(ann);

  const annAgain = await person();
  await sql('update auth.users set email = $1 where id = $2', ann.email.toUpperCase(), annAgain.id);
  await expect(respond(annAgain, closing, { single: 'Trees' })).rejects.toMatchObject({ hint: 'responded_before' });
  await respond(annAgain, unanswered, { single: 'Trees' });
  await respond(bob, closing, { single: 'Trees' });
  const hashes = () => column(`select encode(unnest(address_hashes), 'hex') from private.past_respondents`);
  expect(new Set(await hashes()).size).toBe(2);

  await setStatus('surveys', closing, 'closed');
  expect(await hashes()).toHaveLength(1);

  await sql(`update surveys set closes_at = now() + interval '0.3 seconds' where id = $1`, expiring.id);
  await sql('select pg_sleep(0.4)');
  expect(await column(`select private.read_feed('{"after": 0}') -> 'is_overdue'`)).toEqual([true]);
  await anonymous.functions.invoke('notify');
  expect(await hashes()).toEqual([]);
});

test('a deleted dispatcher’s replies stay, without an author', async () => {
  const dispatcher = await person('dispatcher', 'Street lighting');
  await answerReport(dispatcher, await fileReport(await person()), 'accepted', 'On our list.');
  await deleteAccount(dispatcher);
  expect(await sql('select reply, author_id from report_updates where reply is not null')).toEqual([
    { reply: 'On our list.', author_id: null },
  ]);
});

test('an operator appoints and revokes by address, and the very next request is judged by it', async () => {
  const clerk = await person();
  await sql(`select private.set_role($1, 'dispatcher', 'roads')`, ` ${clerk.email.toUpperCase()}\n`);
  expect((await clerk.call('inbox')).rows).toEqual([]);
  await sql(`select private.set_role($1, 'resident')`, clerk.email);
  await expect(clerk.call('inbox')).rejects.toMatchObject({ code: '42501' });

  await expect(sql(`select private.set_role('nobody@example.org', 'editor')`)).rejects.toThrow(
    'Nobody has signed in as nobody@example.org',
  );
  await expect(sql(`select private.set_role($1, 'dispatcher', 'Rods')`, clerk.email)).rejects.toThrow(
    'Roads, Street lighting',
  );
});
