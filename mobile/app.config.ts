import type { ExpoConfig } from 'expo/config';
import { AndroidConfig, withAndroidManifest } from 'expo/config-plugins';

const APPLICATION_ID = 'com.classglance.app';
const LIGHT_BACKGROUND_COLOR = '#F6F4EF';
const DARK_BACKGROUND_COLOR = '#12151B';

function isReleaseBuild(): boolean {
  const buildProfile = process.env.EAS_BUILD_PROFILE ?? 'development';
  return buildProfile !== 'development' || process.env.NODE_ENV === 'production';
}

const ios: ExpoConfig['ios'] = {
  bundleIdentifier: APPLICATION_ID,
  supportsTablet: true,
  icon: { light: './assets/icon.png', dark: './assets/icon-dark.png' },
  config: { usesNonExemptEncryption: false },
  privacyManifests: {
    NSPrivacyTracking: false,
    NSPrivacyCollectedDataTypes: ['EmailAddress', 'UserID', 'OtherUserContent'].map((dataType) => ({
      NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${dataType}`,
      NSPrivacyCollectedDataTypeLinked: true,
      NSPrivacyCollectedDataTypeTracking: false,
      NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
    })),
    // The reasons that React Native, AsyncStorage and the Expo modules declare in their manifests.
    NSPrivacyAccessedAPITypes: Object.entries({
      DiskSpace: ['E174.1'],
      FileTimestamp: ['C617.1'],
      SystemBootTime: ['35F9.1'],
      UserDefaults: ['CA92.1'],
    }).map(([category, reasons]) => ({
      NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
      NSPrivacyAccessedAPITypeReasons: reasons,
    })),
  },
};

const android: ExpoConfig['android'] = {
  package: APPLICATION_ID,
  allowBackup: false,
  adaptiveIcon: {
    foregroundImage: './assets/adaptive-icon.png',
    monochromeImage: './assets/monochrome-icon.png',
    backgroundColor: LIGHT_BACKGROUND_COLOR,
  },
  // Expo's template and the libraries' own manifests would add these.
  blockedPermissions: [
    'android.permission.ACCESS_WIFI_STATE',
    'android.permission.READ_EXTERNAL_STORAGE',
    'android.permission.SYSTEM_ALERT_WINDOW',
    'android.permission.USE_BIOMETRIC',
    'android.permission.USE_FINGERPRINT',
    'android.permission.WRITE_EXTERNAL_STORAGE',
  ],
};

const plugins: ExpoConfig['plugins'] = [
  ['expo-router', { sitemap: false }],
  [
    'react-native-ble-plx',
    {
      neverForLocation: true,
      bluetoothAlwaysPermission:
        'Class Glance uses Bluetooth to connect to your students’ watches. Movement data stays on the watch.',
    },
  ],
  ['expo-secure-store', { faceIDPermission: false }],
  [
    'expo-audio',
    { enableBackgroundPlayback: false, microphonePermission: false, recordAudioAndroid: false },
  ],
  [
    'expo-splash-screen',
    {
      image: './assets/splash.png',
      imageWidth: 180,
      backgroundColor: LIGHT_BACKGROUND_COLOR,
      dark: { image: './assets/splash.png', backgroundColor: DARK_BACKGROUND_COLOR },
    },
  ],
  // The iOS 27 SDK requires the scene lifecycle. Remove this with Expo SDK 58, which adopts it.
  ['expo-build-properties', { ios: { enableSceneSupport: true } }],
];

// By default Android recreates the activity on these changes, which would end a class session.
const HANDLED_CONFIG_CHANGES = [
  'density',
  'fontScale',
  'fontWeightAdjustment',
  'layoutDirection',
  'locale',
];

function withHandledConfigChanges(config: ExpoConfig): ExpoConfig {
  return withAndroidManifest(config, (manifestConfig) => {
    const attributes = AndroidConfig.Manifest.getMainActivityOrThrow(manifestConfig.modResults).$;
    const templateChanges = attributes['android:configChanges']?.split('|') ?? [];
    const configChanges = new Set([...templateChanges, ...HANDLED_CONFIG_CHANGES]);
    attributes['android:configChanges'] = Array.from(configChanges).join('|');
    return manifestConfig;
  });
}

export default function createAppConfig(): ExpoConfig {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? '';
  if (isReleaseBuild() && !apiUrl.startsWith('https://')) {
    throw new Error(
      `EXPO_PUBLIC_API_URL must be an https URL in a release build, received "${apiUrl}"`,
    );
  }

  return withHandledConfigChanges({
    name: 'Class Glance',
    slug: 'class-glance',
    scheme: 'classglance',
    version: '1.0.0',
    platforms: ['ios', 'android'],
    orientation: 'default',
    userInterfaceStyle: 'automatic',
    icon: './assets/icon.png',
    ios,
    android,
    plugins,
    experiments: { reactCompiler: true },
  });
}
