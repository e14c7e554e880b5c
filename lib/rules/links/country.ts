import { isSupportedCountry } from 'libphonenumber-js/min';

/** Checked before bundling, and not at launch, which must not wait for the library. Empty means not set. */
export function isUsableCountry(setting = ''): boolean {
  const country = setting.trim().toUpperCase();
  return country === '' || isSupportedCountry(country);
}
