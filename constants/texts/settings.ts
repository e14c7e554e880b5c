export const settingsTexts = {
  title: 'This app is not set up yet',
  problems: {
    missingUrl: 'EXPO_PUBLIC_SUPABASE_URL is not set. Give it your Supabase project’s URL.',
    missingKey: 'EXPO_PUBLIC_SUPABASE_KEY is not set. Give it your Supabase project’s publishable key.',
    malformedUrl: 'EXPO_PUBLIC_SUPABASE_URL is not a web address. It should start with https://.',
    unencryptedUrl:
      'EXPO_PUBLIC_SUPABASE_URL must start with https://. Plain http is only for this computer, or for a local network in development.',
    secretKey:
      'An EXPO_PUBLIC_ setting holds a secret key, which anyone could read out of the app. Use the publishable (anon) key.',
    unknownCountry: 'EXPO_PUBLIC_TOWN_COUNTRY is not a country’s two-letter ISO code, such as GB, CZ or US.',
  },
};
