import { execFileSync } from 'node:child_process';
import { main, run } from './lib/commands';
import { testEnvironment } from './lib/localSupabase';
import { withTestTowns } from './lib/testTowns';

// With arguments, as in `npm test -- outbox`, only the matching Jest tests run.
const jestArguments = process.argv.slice(2);

// At low priority, since the tests that run beside these wait for a real server within time limits.
async function runWithoutDatabase(): Promise<void> {
  for (const command of [
    'prettier --check .',
    'eslint --max-warnings 0 .',
    'tsc --noEmit',
    'tsc --project supabase/functions',
    'knip',
    'jest --selectProjects unit',
    'tsx scripts/test-bundles.ts',
    'tsx scripts/build-native.ts',
  ])
    await run('nice', command.split(' '));
}

const runWithDatabase = (parameters: string[]): Promise<void> =>
  withTestTowns(jestArguments.length === 0, (locals) =>
    run(
      'jest',
      [`--maxWorkers=${locals.length}`, '--workerIdleMemoryLimit=1500MB', ...parameters],
      testEnvironment(locals),
    ),
  );

function needsDatabase(): boolean {
  const files: string[] = JSON.parse(
    execFileSync('jest', [...jestArguments, '--listTests', '--json'], { encoding: 'utf8' }),
  );
  return files.some((file) => !file.includes('/tests/unit/'));
}

main(async () => {
  if (jestArguments.length > 0) return needsDatabase() ? runWithDatabase(jestArguments) : run('jest', jestArguments);

  const results = await Promise.allSettled([runWithoutDatabase(), runWithDatabase(['--ignoreProjects', 'unit'])]);
  for (const result of results) if (result.status === 'rejected') throw result.reason;
});
