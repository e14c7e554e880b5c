import { buildBundles } from './lib/builds';
import { main, run } from './lib/commands';
import { demoSettings } from './lib/localSupabase';

main(async () => {
  // The stand-in phone has no network, so nothing is ever sent to this address.
  const bundles = await buildBundles(
    ['android', 'ios'],
    demoSettings({ url: 'http://127.0.0.1', key: 'sb_publishable_unused' }),
  );
  await run('jest', ['--selectProjects', 'bundles'], { BUNDLES: JSON.stringify(bundles) });
});
