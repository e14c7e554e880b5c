import { readFileSync, statSync } from 'node:fs';
import { FONT_FILES } from '@/app.config';
import { expoEnvironment, run, type Environment } from './commands';
import type { Platform } from './phoneHost';

export const ANDROID_BUDGET = 5_500_000;

// A colour variable that no source file spells out, so only the compiled style sheet can hold it.
const COMPILED_STYLE = '--critical-wash';

type Exported = Record<string, { bundle: string; assets: { path: string }[] }>;

const expoExport = (parameters: string[], folder: string, settings: Environment, project = '.'): Promise<void> =>
  run('expo', ['export', ...parameters, '--output-dir', folder], { ...expoEnvironment, ...settings }, project);

const flagsFor = (platforms: Platform[]): string[] => platforms.flatMap((platform) => ['-p', platform]);

const readExported = (folder: string): Exported =>
  JSON.parse(readFileSync(`${folder}/metadata.json`, 'utf8')).fileMetadata;

export const buildWeb = (folder: string, settings: Environment = {}, project?: string): Promise<void> =>
  expoExport(['-p', 'web'], folder, settings, project);

/** Returns each platform's bytes: Hermes bytecode, assets and embedded fonts. */
export async function buildNative(
  platforms: Platform[],
  folder: string,
  settings: Environment = {},
): Promise<Record<string, number>> {
  await expoExport([...flagsFor(platforms), '--source-maps'], folder, settings);
  return Object.fromEntries(
    Object.entries(readExported(folder)).map(([platform, { bundle, assets }]) => {
      if (!readFileSync(`${folder}/${bundle}`).includes(COMPILED_STYLE))
        throw new Error(`The ${platform} bundle has no styles.`);
      const files = new Set([bundle, ...assets.map(({ path }) => path)].map((file) => `${folder}/${file}`));
      return [platform, [...files, ...FONT_FILES].reduce((bytes, file) => bytes + statSync(file).size, 0)];
    }),
  );
}

/** The phones' bundles as JavaScript, for the stand-in phone. Returns each platform's file. */
export async function buildBundles(
  platforms: Platform[],
  settings: Environment,
  project = '.',
): Promise<Record<string, string>> {
  await expoExport([...flagsFor(platforms), '--no-bytecode'], '.cache/bundles', settings, project);
  const folder = `${project}/.cache/bundles`;
  return Object.fromEntries(
    Object.entries(readExported(folder)).map(([platform, { bundle }]) => [platform, `${folder}/${bundle}`]),
  );
}
