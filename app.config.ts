import type { ExpoConfig } from 'expo/config';

const BRAND = '#097194';
const APP_ID = 'org.example.resident';
const CALENDAR_REASON = 'To add the events you choose to your calendar.';

// constants/fonts.ts gives their names on each platform.
export const FONT_FILES = [
  './node_modules/@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf',
  './node_modules/@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf',
  './node_modules/@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/Feather.ttf',
];

const config: ExpoConfig = {
  name: process.env.EXPO_PUBLIC_TOWN_NAME?.trim() || 'Municipality Resident',
  slug: 'municipality-resident',
  scheme: 'resident',
  version: '1.1.0',
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    // A debug build reaches the local Supabase by plain http. A release refuses such a setting by itself.
    infoPlist: { NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true } },
  },
  android: {
    package: APP_ID,
    // The session is in the app's storage, and must not travel in a backup.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/mark.png',
      monochromeImage: './assets/mark.png',
      backgroundColor: BRAND,
    },
    blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW', 'android.permission.ACCESS_BACKGROUND_LOCATION'],
  },
  web: { output: 'single', favicon: './assets/icon.png', themeColor: BRAND },
  plugins: [
    './plugins/withoutDeviceTransfer.js',
    ['expo-font', { fonts: FONT_FILES }],
    ['expo-splash-screen', { image: './assets/mark.png', imageWidth: 200, backgroundColor: BRAND }],
    ['expo-notifications', { icon: './assets/mark.png', color: BRAND, enableRemoteNotifications: false }],
    'expo-background-task',
    ['expo-calendar', { calendarPermission: CALENDAR_REASON, remindersPermission: false }],
    [
      'expo-image-picker',
      {
        cameraPermission: 'To take a photo of the issue you are reporting.',
        photosPermission: 'To attach the photos you choose.',
        microphonePermission: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: 'To mark where the issue you are reporting is.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        locationFullAccuracyPermission: false,
        motionUsagePermission: false,
      },
    ],
  ],
};

export default config;
