import { readFileSync } from 'node:fs';
import { codeSentTo, column, newAuth, sql } from '../support/town';

test('the SQL in the going-live manual does what it says', async () => {
  for (const email of ['ann@example.org', 'bob@example.org']) {
    await newAuth().signInWithOtp({ email });
    await newAuth().verifyOtp({ email, token: await codeSentTo(email), type: 'email' });
  }
  for (const [, block] of readFileSync('docs/going-live.md', 'utf8').matchAll(/```sql\n([^`]+)```/g)) await sql(block);

  expect(await column('select role from users order by email')).toEqual(['editor', 'resident']);
  expect(await column(`select name from departments where id = private.department_for('greenery')`)).toEqual(['Parks']);
  expect(await column('select title from news_items')).toEqual(['The mill at 100']);
  expect(await sql('select from private.push_records')).toEqual([]);
});

afterEach(() =>
  sql(`update private.town set time_zone = 'UTC';
       delete from departments where name = 'Parks';
       update departments set name = 'Waste and greenery', categories = '{waste,greenery}' where name = 'Waste'`),
);
