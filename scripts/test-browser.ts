import { cpSync, globSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { serveWebBuild } from './lib/browser';
import { buildWeb } from './lib/builds';
import { main, run } from './lib/commands';
import { demoSettings, testEnvironment, type LocalSupabase } from './lib/localSupabase';
import { withTestTowns } from './lib/testTowns';

const BUILD = '.cache/web';
const parameters = process.argv.slice(2);

// The builds differ only in Supabase's address, so one export serves every worker.
function serveCopy(built: LocalSupabase, { url }: LocalSupabase): Promise<string> {
  const folder = `${BUILD}-${new URL(url).port}`;
  rmSync(folder, { recursive: true, force: true });
  cpSync(BUILD, folder, { recursive: true });
  for (const file of globSync(`${folder}/**/*.js`))
    writeFileSync(file, readFileSync(file, 'utf8').replaceAll(built.url, url));
  return serveWebBuild(folder);
}

main(() =>
  withTestTowns(parameters.length === 0, async (locals) => {
    await buildWeb(BUILD, demoSettings(locals[0]));
    const appUrls = await Promise.all(locals.map((local) => serveCopy(locals[0], local)));
    await run('playwright', ['test', `--workers=${locals.length}`, ...parameters], {
      ...testEnvironment(locals),
      APP_URLS: appUrls.join(),
    });
  }),
);
