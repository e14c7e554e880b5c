import { execFileSync } from 'node:child_process';
import { main, run } from './lib/commands';
import { withScratchTown } from './lib/demoTown';
import { testEnvironment } from './lib/localSupabase';

// With arguments, as in `npm test -- outbox`, only the matching Jest tests run.
const jestArguments = process.argv.slice(2);

async function checkSource(): Promise<void> {
  await run('prettier', ['--check', '.']);
  await run('eslint', ['--max-warnings', '0', '.']);
  await run('tsc', ['--noEmit']);
  await run('tsc', ['--project', 'supabase/functions']);
  await run('knip', []);
}

// One suite at a time, since they share one database.
const runWithDatabase = (parameters: string[]): Promise<void> =>
  withScratchTown((local) =>
    run('jest', ['--maxWorkers=1', '--workerIdleMemoryLimit=1500MB', ...parameters], testEnvironment(local)),
  );

function needsDatabase(): boolean {
  const files: string[] = JSON.parse(
    execFileSync('jest', [...jestArguments, '--listTests', '--json'], { encoding: 'utf8' }),
  );
  return files.some((file) => !file.includes('/tests/unit/'));
}

main(async () => {
  if (jestArguments.length > 0) return needsDatabase() ? runWithDatabase(jestArguments) : run('jest', jestArguments);

  // What needs no database runs beside what does.
  const results = await Promise.allSettled([
    checkSource().then(() => run('jest', ['--maxWorkers=1', '--selectProjects', 'unit'])),
    runWithDatabase(['--ignoreProjects', 'unit']),
  ]);
  for (const result of results) if (result.status === 'rejected') throw result.reason;
});
