import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const LIGHT_BACKGROUND = '#F3F2F8';
const DARK_BACKGROUND = '#0E0C1A';

function declareApiUse(category: string, reasons: string[]) {
  return {
    NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
    NSPrivacyAccessedAPITypeReasons: reasons,
  };
}

const config: ExpoConfig = {
  name: 'Lodelight',
  slug: 'lodelight',
  scheme: 'lodelight',
  version,
  platforms: ['ios'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  ios: {
    bundleIdentifier: 'app.lodelight',
    supportsTablet: false,
    icon: { light: './assets/icon-light.png', dark: './assets/icon-dark.png' },
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      NSCameraUsageDescription:
        'AR Field uses the camera to keep points where you measured them. No pictures are stored.',
      // Without this key a restored phone has the recordings but not their index or the settings.
      RCTAsyncStorageExcludeFromBackup: false,
    },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [],
      NSPrivacyAccessedAPITypes: [
        declareApiUse('FileTimestamp', ['C617.1']),
        declareApiUse('UserDefaults', ['CA92.1']),
        declareApiUse('SystemBootTime', ['35F9.1']),
        declareApiUse('DiskSpace', ['E174.1', '85F4.1']),
      ],
    },
  },
  plugins: [
    'expo-router',
    [
      'expo-sensors',
      { motionPermission: 'Lodelight reads the magnetometer to show how the field changes.' },
    ],
    ['expo-audio', { microphonePermission: false, enableBackgroundPlayback: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-light.png',
        imageWidth: 220,
        backgroundColor: LIGHT_BACKGROUND,
        dark: { image: './assets/splash-dark.png', backgroundColor: DARK_BACKGROUND },
      },
    ],
  ],
};

export default config;
