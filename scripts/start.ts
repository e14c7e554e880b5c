import { spawnSync } from 'node:child_process';
import { expoEnvironment, main, run, type Environment } from './lib/commands';
import { loadDemoTown, uploadDemoPictures } from './lib/demoTown';
import { localNetworkAddress, shareOnLocalNetwork } from './lib/localNetwork';
import { demoSettings, runSql, startLocalSupabase } from './lib/localSupabase';
import { assertUsable, readSettings } from './lib/settings';

async function startDemoTown(address: string | undefined): Promise<Environment> {
  const startedAt = new Date();
  const local = await startLocalSupabase({ reset: false });
  // A database that was there before may hold someone's work, and is left as it is.
  const justSeeded = await runSql(local, 'select from surveys where updated_at >= $1', [startedAt]);
  await (justSeeded.length > 0 ? loadDemoTown(local) : uploadDemoPictures(local));
  const url = address ? await shareOnLocalNetwork(local.url, address) : local.url;
  const accounts = await runSql<{ email: string; job: string }>(
    local,
    `select email, concat_ws(', ', role, name) job from users left join departments on departments.id = department_id
     where email like '%@riverton.example' order by role, email`,
  );
  console.log(`The demo town is at ${url}. Sign in as:`);
  for (const { email, job } of accounts) console.log(`  ${email} (${job})`);
  console.log(`Sign-in codes arrive in ${local.mailbox}`);
  console.log('To start the demo town afresh, dated from now: npm run demo\n');
  const settings = demoSettings({ url, key: local.key });
  const own = ['EXPO_PUBLIC_TOWN_NAME', 'EXPO_PUBLIC_TOWN_COUNTRY'].map((name) => [
    name,
    process.env[name] || settings[name],
  ]);
  return { ...settings, ...Object.fromEntries(own) };
}

/** False also without internet, where Expo's CLI must run offline. */
const isSignedInToExpo = (): boolean =>
  spawnSync('expo', ['whoami'], { env: { ...process.env, EXPO_NO_TELEMETRY: '1' }, timeout: 10_000 }).status === 0;

main(async () => {
  const settings = readSettings();
  const hasProject = Boolean(settings.url || settings.key);
  if (hasProject) assertUsable(settings, { isDevelopment: true });

  const address = process.env.REACT_NATIVE_PACKAGER_HOSTNAME ?? localNetworkAddress();
  const demo = hasProject ? {} : await startDemoTown(address);
  console.log(
    address
      ? `On a phone on this network, open exp://${address}:8081 in Expo Go for SDK 58.`
      : 'This computer is on no local network, so no phone can reach it.',
  );

  // Expo Go on an iPhone opens only a project whose CLI is online, and signed in to the same account.
  const isOnline = isSignedInToExpo();
  if (address && !isOnline)
    console.log('An iPhone also needs "npx expo login" here, and Expo Go signed in to that account.');

  const hasDisplay = process.platform !== 'linux' || Boolean(process.env.DISPLAY ?? process.env.WAYLAND_DISPLAY);
  await run('expo', ['start', '--web', ...process.argv.slice(2)], {
    ...expoEnvironment,
    ...(isOnline && { EXPO_OFFLINE: undefined }),
    ...demo,
    ...(!hasDisplay && { EXPO_UNSTABLE_HEADLESS: '1', BROWSER: 'none' }),
    REACT_NATIVE_PACKAGER_HOSTNAME: address,
  });
});
