import type { KnipConfig } from 'knip';

export default {
  // Metro picks the web twins by their names, the stand-in phone loads its own files, and the empty app is a project of its own.
  entry: ['scripts/phone-host/*.js', 'lib/device/*.web.{ts,tsx}', 'supabase/functions/*/index.ts'],
  ignore: ['scripts/bench/empty-app/**'],
  ignoreBinaries: ['supabase'],
  // Types for the Edge Functions, and parts of jest-expo and NativeWind.
  ignoreDependencies: ['@types/deno', 'babel-jest', 'react-native-css-interop'],
} satisfies KnipConfig;
