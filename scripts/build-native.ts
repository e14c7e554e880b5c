import { ANDROID_BUDGET, buildNative } from './lib/builds';
import { main } from './lib/commands';

main(async () => {
  const sizes = await buildNative(['android', 'ios'], 'dist-native');
  for (const [platform, bytes] of Object.entries(sizes)) {
    console.log(`${platform}: ${(bytes / 1e6).toFixed(2)} MB of bytecode, assets and fonts`);
  }
  if (Number(sizes.android) > ANDROID_BUDGET) throw new Error('The Android export is over its budget of 5.5 MB.');
});
