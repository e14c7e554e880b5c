import { buildWeb } from './lib/builds';
import { main } from './lib/commands';
import { assertUsable, readSettings } from './lib/settings';

main(async () => {
  const settings = readSettings();
  if (settings.url || settings.key) assertUsable(settings, { isDevelopment: false });
  else console.warn('No Supabase settings: this build will only say that it is not set up.');
  await buildWeb('dist');
});
