import type { ComponentType } from 'react';
import { settings } from '@/constants/settings';
import { settingsTexts } from '@/constants/texts/settings';
import { settingsProblem } from '@/lib/rules/settings';
import { takeHeadStart } from '@/store/headStart';
import { startStore, type RunningStore } from '@/store/startStore';
import type { Stop } from '@/store/types';
import { stopAll } from '@/store/watch';
import { NotSetUp, Root } from './Root';

export function launch(): { App: ComponentType; started: Promise<unknown>; stop: Stop } {
  const problem = settingsProblem(settings, __DEV__);
  if (problem)
    return {
      App: () => <NotSetUp help={settingsTexts.problems[problem]} />,
      started: Promise.resolve(),
      stop: stopAll(),
    };

  const headStart = takeHeadStart();
  let running: RunningStore | undefined;
  // React does not wait for a slow disk: if it comes first, it starts the store itself.
  const start = (): RunningStore => (running ??= startStore(headStart));
  return {
    App: () => <Root store={start().store} />,
    started: headStart.taken.then(start),
    stop: () => start().stop(),
  };
}
