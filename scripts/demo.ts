import { main } from './lib/commands';
import { loadDemoTown } from './lib/demoTown';
import { startLocalSupabase } from './lib/localSupabase';

main(async () => {
  await loadDemoTown(await startLocalSupabase({ reset: false }));
  console.log('The local Supabase holds a fresh demo town.');
});
