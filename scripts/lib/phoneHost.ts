import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';

export type Platform = 'android' | 'ios';

/** AsyncStorage's contents. */
export type Saved = Record<string, string>;

export type Launch = {
  /** Milliseconds from the bundle's first line to each commit of views. */
  commitTimes: number[];
  viewsMade: number;
  viewsKept: number;
  text: string;
  log: string[];
  isSplashUp: boolean;
  saved: Saved;
};

/** Without the JIT and with every function compiled beforehand, V8 ranks builds as Hermes does. */
export const launchBundle = (bundle: string, options: { platform: Platform; saved: Saved; link?: string }): Launch =>
  JSON.parse(
    execFileSync(process.execPath, ['--jitless', '--no-lazy', 'scripts/phone-host/run.js', bundle], {
      input: JSON.stringify(options),
      encoding: 'utf8',
      stdio: 'pipe',
    }),
  );

/** The demo town as release 1.0.0 saved it, with every time moved so that it was saved just now. */
export function savedByFirstRelease(): Saved {
  const { saved, savedAt } = JSON.parse(readFileSync('tests/fixtures/saved-1.0.0.json', 'utf8'));
  const shift = Date.now() - savedAt;
  return JSON.parse(JSON.stringify(saved).replace(/\b1\d{12}\b/g, (time) => String(Number(time) + shift)));
}
