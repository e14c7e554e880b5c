// A zone with daylight saving, and not the server's.
process.env.TZ = 'Europe/Prague';

// These resolve to ES modules under the "react-native" export condition.
const esModules =
  'nativewind|immer|react-redux|@reduxjs|camelize-ts|snakify-ts|react-error-boundary|fast-check|pure-rand|markdown-it|linkify-it|mdurl|uc.micro|entities|punycode.js';

const fakes = Object.fromEntries(
  Object.entries({
    '@react-native-async-storage/async-storage': 'storage',
    '@react-native-community/datetimepicker': 'dateTimePicker',
    '@react-native-community/netinfo': 'netInfo',
    'expo-(background-task|task-manager)': 'backgroundTasks',
    'expo-calendar/legacy': 'calendar',
    'expo-(crypto|linking|splash-screen)': 'system',
    'expo-file-system': 'fileSystem',
    'expo-image-(picker|manipulator)': 'photos',
    'expo-location': 'location',
    'expo-notifications': 'notifications',
    'expo-sharing': 'sharing',
    'react-native-webview': 'system',
  }).map(([library, fake]) => [`^${library}$`, `<rootDir>/tests/support/fakes/${fake}.js`]),
);

function project(displayName, folders, platform, own) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  return {
    displayName,
    roots: folders.map((folder) => `<rootDir>/tests/${folder}`),
    transform: preset.transform,
    transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
      pattern.replace('(.pnpm|', `(.pnpm|${esModules}|`),
    ),
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1', ...fakes },
    ...own,
  };
}

const phone = (platform, folders) =>
  project(platform, folders, platform, {
    preset: `jest-expo/${platform}`,
    testEnvironment: '<rootDir>/tests/support/phoneEnvironment.js',
    setupFiles: ['<rootDir>/tests/support/setUpSettings.js', 'react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/tests/support/setUpPhone.js'],
  });

module.exports = {
  testTimeout: 90_000,
  projects: [
    project('unit', ['unit'], 'ios', {
      globals: { __DEV__: false },
      setupFiles: ['<rootDir>/tests/support/setUpProperties.js'],
    }),
    project('database', ['database'], 'ios', {
      setupFiles: ['<rootDir>/tests/support/setUpSettings.js'],
      setupFilesAfterEnv: ['<rootDir>/tests/support/setUpDatabase.js'],
    }),
    // Only scripts/test-bundles.ts has exported them.
    ...(process.env.BUNDLES ? [project('bundles', ['bundles'], 'ios')] : []),
    phone('ios', ['platform']),
    phone('android', ['platform', 'app']),
  ],
};
