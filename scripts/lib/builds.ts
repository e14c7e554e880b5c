import { readFileSync, statSync } from 'node:fs';
import { expoEnvironment, run, type Environment } from './commands';

export const ANDROID_BUDGET = 5_000_000;

// A colour variable that no source file spells out, so only the compiled style sheet can hold it.
const COMPILED_STYLE = '--critical-wash';

export const buildWeb = (folder: string, settings: Environment = {}, project = '.'): Promise<void> =>
  run('expo', ['export', '-p', 'web', '--output-dir', folder], { ...expoEnvironment, ...settings }, project);

/** Returns each platform's bytes: Hermes bytecode plus assets. */
export async function buildNative(folder: string, settings: Environment = {}): Promise<Record<string, number>> {
  await run('expo', ['export', '-p', 'android', '-p', 'ios', '--source-maps', '--output-dir', folder], {
    ...expoEnvironment,
    ...settings,
  });
  const exported: Record<string, { bundle: string; assets: { path: string }[] }> = JSON.parse(
    readFileSync(`${folder}/metadata.json`, 'utf8'),
  ).fileMetadata;
  return Object.fromEntries(
    Object.entries(exported).map(([platform, { bundle, assets }]) => {
      if (!readFileSync(`${folder}/${bundle}`).includes(COMPILED_STYLE))
        throw new Error(`The ${platform} bundle has no styles.`);
      const files = new Set([bundle, ...assets.map(({ path }) => path)]);
      return [platform, [...files].reduce((bytes, file) => bytes + statSync(`${folder}/${file}`).size, 0)];
    }),
  );
}
