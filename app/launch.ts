import { createElement, type ComponentType } from 'react';
import { settings } from '@/constants/settings';
import { settingsTexts } from '@/constants/texts/settings';
import { wasOpenedByLink } from '@/lib/device/links';
import { settingsProblem } from '@/lib/rules/settings';
import { firstScreenShown } from '@/store/activity';
import { createStore } from '@/store/createStore';
import { keepFresh } from '@/store/listeners/keepFresh';
import { keepTime } from '@/store/listeners/keepTime';
import type { Stop } from '@/store/types';
import { stopAll } from '@/store/watch';

// eslint-disable-next-line @typescript-eslint/no-require-imports -- an import would run ahead of the first request
const views = (): typeof import('./Root') => require('./Root');

/** The store starts before React does, so neither the saved dashboard nor the first request waits for it. */
export function launch(): { App: ComponentType; stop: Stop } {
  const problem = settingsProblem(settings, __DEV__);
  if (problem)
    return { App: () => createElement(views().NotSetUp, { help: settingsTexts.problems[problem] }), stop: stopAll() };

  const store = createStore();
  if (wasOpenedByLink()) store.dispatch(firstScreenShown());
  return { App: () => createElement(views().Root, { store }), stop: stopAll(keepFresh(store), keepTime(store)) };
}
