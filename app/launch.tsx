import type { ComponentType } from 'react';
import { SECOND } from '@/constants/durations';
import { settings } from '@/constants/settings';
import { settingsTexts } from '@/constants/texts/settings';
import { defineBackgroundTask } from '@/lib/device/backgroundTask';
import { loadFonts } from '@/lib/device/fonts';
import { logError } from '@/lib/device/log';
import { holdSplash } from '@/lib/device/splash';
import { settingsProblem } from '@/lib/rules/settings';
import { checkInBackground } from '@/store/backgroundCheck';
import { createStore } from '@/store/createStore';
import { NotSetUp, Root } from './Root';

const SPLASH_LIMIT = SECOND;

/**
 * Runs while the bundle loads. It creates the store before React starts, so that storage is read in the meantime, and
 * because React never starts when the system wakes a closed app.
 */
export function launch(): { App: ComponentType } {
  const fontsLoaded = loadFonts().catch((error) => logError('load the fonts', error));
  const problem = settingsProblem(settings, __DEV__);
  if (problem) return { App: () => <NotSetUp help={settingsTexts.problems[problem]} /> };

  void holdSplash();
  const store = createStore();
  defineBackgroundTask(() => checkInBackground(store));
  const ready = Promise.race([
    Promise.all([store.allRestored(), fontsLoaded]),
    new Promise((resolve) => setTimeout(resolve, SPLASH_LIMIT)),
  ]);
  return { App: () => <Root store={store} ready={ready} /> };
}
