import { main, run } from './lib/commands';
import { withScratchTown } from './lib/demoTown';
import { testEnvironment } from './lib/localSupabase';

// With arguments, as in `npm test -- outbox`, only the matching Jest tests run.
const jestArguments = process.argv.slice(2);

main(async () => {
  if (jestArguments.length === 0) {
    await run('prettier', ['--check', '.']);
    await run('eslint', ['--max-warnings', '0', '.']);
    await run('tsc', ['--noEmit']);
    await run('tsc', ['--project', 'supabase/functions']);
    await run('knip', []);
  }
  // One suite at a time, since they share one database.
  await withScratchTown((local) =>
    run('jest', ['--maxWorkers=1', '--workerIdleMemoryLimit=1500MB', ...jestArguments], testEnvironment(local)),
  );
});
