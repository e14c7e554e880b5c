import { randomUUID } from 'node:crypto';
import { readdirSync } from 'node:fs';
import { buckets } from '../support/access/buckets';
import { functions } from '../support/access/functions';
import { buildScene } from '../support/access/scene';
import { tables } from '../support/access/tables';
import { anonymous, column, person, service } from '../support/town';

const accessTable = { ...tables, ...functions, ...buckets };

async function callers() {
  const people = {
    owner: await person(),
    neighbour: await person(),
    editor: await person('editor'),
    dispatcher: await person('dispatcher', 'Street lighting'),
    otherDispatcher: await person('dispatcher', 'Roads'),
    deleted: await person('editor'),
  };
  await people.deleted.client.functions.invoke('delete-account');
  return { anonymous: { id: randomUUID(), client: anonymous }, ...people };
}

// A row policy refuses by finding or touching nothing.
function gotThrough({ data, error }) {
  if (/^(PGRST|42[^5])/.test(error?.code)) throw new Error(`The attempt itself is malformed: ${error.message}`);
  return !error && (data?.rows ?? data)?.length !== 0;
}

test.each(Object.entries(accessTable))('%s is open to exactly those it is meant for', async (_name, attempts) => {
  const everyone = await callers();
  const [actual, expected] = [{}, {}];
  for (const [action, [allowed, attempt]] of Object.entries(attempts)) {
    expected[action] = Object.keys(everyone).filter((role) => allowed.includes(role));
    actual[action] = [];
    for (const [role, caller] of Object.entries(everyone)) {
      if (gotThrough(await attempt(caller.client, buildScene(everyone.owner, caller)))) actual[action].push(role);
    }
  }
  expect(actual).toEqual(expected);
});

test('every table, function and bucket has a row in the access table', async () => {
  // Names that start with an underscore belong to the local Supabase itself.
  const inDatabase = await column(`
    select 'table ' || relname from pg_class where relnamespace = 'public'::regnamespace and relkind in ('r', 'v', 'm', 'p')
    union select 'function ' || proname from pg_proc where pronamespace = 'public'::regnamespace and proname !~ '^_'`);
  const inStorage = (await service.storage.listBuckets()).data.map(({ id }) => `bucket ${id}`);
  const edgeFunctions = readdirSync('supabase/functions')
    .filter((name) => /^[a-z-]+$/.test(name))
    .map((name) => `edge function ${name}`);
  expect(Object.keys(accessTable).sort()).toEqual([...inDatabase, ...inStorage, ...edgeFunctions].sort());
});

test('row security is on for every table, and the private ones are granted to nobody', async () => {
  expect(await column(`select tablename from pg_tables where schemaname = 'public' and not rowsecurity`)).toEqual([]);
  expect(
    await column(
      `select table_name from information_schema.role_table_grants where table_schema = 'private' and grantee in ('anon', 'authenticated', 'PUBLIC')`,
    ),
  ).toEqual([]);
});
