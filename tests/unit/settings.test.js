import { spawnSync } from 'node:child_process';
import { isUsableCountry } from '@/lib/rules/links/country';
import { settingsProblem } from '@/lib/rules/settings';

const token = (role) => `eyJhbGciOiJIUzI1NiJ9.${Buffer.from(JSON.stringify({ role })).toString('base64url')}.signature`;
const [url, key] = ['https://town.example', 'sb_publishable_abc'];

test.each([
  [url, key, null, null],
  [url, token('anon'), null, null],
  ['http://127.0.0.1:54321', key, null, null],
  ['http://192.168.1.20:54321', key, null, 'unencryptedUrl'],
  ['http://town.example', key, 'unencryptedUrl', 'unencryptedUrl'],
  ['http://127.0.0.1.town.example', key, 'unencryptedUrl', 'unencryptedUrl'],
  ['http://localhost@town.example', key, 'unencryptedUrl', 'unencryptedUrl'],
  ['town.example', key, 'malformedUrl', 'malformedUrl'],
  ['', key, 'missingUrl', 'missingUrl'],
  [url, '', 'missingKey', 'missingKey'],
  [url, '"sb_secret_abc"', 'secretKey', 'secretKey'],
  [url, `Bearer ${token('service_role')}`, 'secretKey', 'secretKey'],
])('%j with %j: %s in development, %s in a release', (url, key, ...expected) => {
  expect([true, false].map((isDevelopment) => settingsProblem({ url, key }, isDevelopment))).toEqual(expected);
});

const runNode = (parameters, settings) =>
  spawnSync(process.execPath, parameters, { encoding: 'utf8', env: { ...process.env, ...settings } });

test.each(['SUPABASE_KEY', 'TOWN_NAME', 'ANYTHING_ELSE'])('nothing is bundled while %s holds a secret key', (name) => {
  expect(runNode(['metro.config.js'], { [`EXPO_PUBLIC_${name}`]: 'sb_secret_abc' })).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('holds a secret key'),
  });
});

test('with neither settings nor the supabase command, starting says in two lines what to do', () => {
  const nothing = { PATH: '', EXPO_PUBLIC_SUPABASE_URL: '', EXPO_PUBLIC_SUPABASE_KEY: '' };
  const { status, stderr } = runNode(['--import', 'tsx', 'scripts/start.ts'], nothing);
  expect([status, ...stderr.trim().split('\n')]).toEqual([
    1,
    expect.stringContaining('install the Supabase CLI'),
    expect.stringContaining('EXPO_PUBLIC_SUPABASE_URL'),
  ]);
});

test('a country that has no phone numbers stops the start and every bundle; an empty or lower-case one does not', () => {
  for (const parameters of [['metro.config.js'], ['--import', 'tsx', 'scripts/start.ts']]) {
    expect(runNode(parameters, { EXPO_PUBLIC_TOWN_COUNTRY: 'UK' })).toMatchObject({
      status: 1,
      stderr: expect.stringContaining('two-letter ISO code'),
    });
  }
  expect([undefined, '', ' gb ', 'CZ', 'Czechia'].map(isUsableCountry)).toEqual([true, true, true, true, false]);
});
