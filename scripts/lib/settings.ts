import { existsSync } from 'node:fs';
import { settingsTexts } from '@/constants/texts/settings';
import { isUsableCountry } from '@/lib/rules/links/country';
import { settingsProblem } from '@/lib/rules/settings';

type Settings = { url: string; key: string };

/** From the environment, and then from .env. */
export function readSettings(): Settings {
  if (existsSync('.env')) process.loadEnvFile();
  if (!isUsableCountry(process.env.EXPO_PUBLIC_TOWN_COUNTRY)) throw new Error(settingsTexts.problems.unknownCountry);
  return {
    url: process.env.EXPO_PUBLIC_SUPABASE_URL?.trim() ?? '',
    key: process.env.EXPO_PUBLIC_SUPABASE_KEY?.trim() ?? '',
  };
}

export function assertUsable(settings: Settings, { isDevelopment }: { isDevelopment: boolean }): void {
  const problem = settingsProblem(settings, isDevelopment);
  if (problem) throw new Error(settingsTexts.problems[problem]);
}
