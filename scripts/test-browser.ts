import { serveWebBuild } from './lib/browser';
import { buildWeb } from './lib/builds';
import { main, run } from './lib/commands';
import { withScratchTown } from './lib/demoTown';
import { demoSettings, testEnvironment } from './lib/localSupabase';

main(() =>
  withScratchTown(async (local) => {
    await buildWeb('.cache/web', demoSettings(local));
    const environment = { ...testEnvironment(local), APP_URL: await serveWebBuild('.cache/web') };
    await run('playwright', ['test', ...process.argv.slice(2)], environment);
  }),
);
