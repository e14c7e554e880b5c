import { main } from './lib/commands';
import { demoDays, loadDemoTown } from './lib/demoTown';
import { startLocalSupabase } from './lib/localSupabase';

const results: Record<keyof typeof demoDays, string> = {
  calm: 'The local Supabase holds a fresh demo town.',
  storm: 'The local Supabase holds the demo town on a storm night. "npm run demo -- morning" ends the storm.',
  morning: 'Any alerts of the storm night are resolved.',
};

const isDay = (name: string): name is keyof typeof demoDays => Object.hasOwn(demoDays, name);

main(async () => {
  const day = process.argv[2] ?? 'calm';
  if (!isDay(day)) throw new Error(`There is no demo "${day}". Choose one of: ${Object.keys(demoDays).join(', ')}.`);
  await loadDemoTown(await startLocalSupabase({ reset: false }), day);
  console.log(results[day]);
});
