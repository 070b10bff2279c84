import type { ExpoConfig } from 'expo/config';
import {
  withAndroidManifest,
  withGradleProperties,
  withXcodeProject,
  type ConfigPlugin,
} from 'expo/config-plugins';

import { version } from './package.json';
import colors from './src/config/colors.json';

const APPLICATION_ID = 'app.lightstack';
const ASYNC_STORAGE_LIMIT_MB = 200;
const CAMERA_FEATURES = ['android.hardware.camera', 'android.hardware.camera.autofocus'];
const PHOTOS_PERMISSION = 'Lightstack uploads the photos that you choose.';

const androidMapKey = process.env.ANDROID_GOOGLE_MAPS_API_KEY;

/** Android's default of 6 MB is too small for the stack, the queue and the cache index. */
const withAsyncStorageLimit: ConfigPlugin = (baseConfig) =>
  withGradleProperties(baseConfig, (gradleConfig) => {
    const key = 'AsyncStorage_db_size_in_MB';
    gradleConfig.modResults = [
      ...gradleConfig.modResults.filter((item) => item.type !== 'property' || item.key !== key),
      { type: 'property', key, value: String(ASYNC_STORAGE_LIMIT_MB) },
    ];
    return gradleConfig;
  });

/** The CAMERA permission implies these features, and Google Play hides the app where one is absent. */
const withOptionalCamera: ConfigPlugin = (baseConfig) =>
  withAndroidManifest(baseConfig, (manifestConfig) => {
    manifestConfig.modResults.manifest['uses-feature'] = CAMERA_FEATURES.map((name) => ({
      $: { 'android:name': name, 'android:required': 'false' },
    }));
    return manifestConfig;
  });

/** With a source map, Hermes omits over 1 MB of debug information. Android writes one by default. */
const withIosSourceMap: ConfigPlugin = (baseConfig) =>
  withXcodeProject(baseConfig, (xcodeConfig) => {
    const sourceMapPath = '"$(TARGET_TEMP_DIR)/main.jsbundle.map"';
    xcodeConfig.modResults.addBuildProperty('SOURCEMAP_FILE', sourceMapPath, 'Release');
    return xcodeConfig;
  });

const config: ExpoConfig = {
  name: 'Lightstack',
  slug: 'lightstack',
  version,
  scheme: 'lightstack',
  platforms: ['ios', 'android'],
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: { bundleIdentifier: APPLICATION_ID, supportsTablet: true },
  android: {
    package: APPLICATION_ID,
    // Saved photos and queued originals are private, and a restored device has no session tokens.
    allowBackup: false,
    // The project template requests it; only the debug manifest needs it.
    blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: colors.fixed.brand,
    },
  },
  extra: { hasAndroidMapKey: Boolean(androidMapKey) },
  plugins: [
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 200,
        backgroundColor: colors.light.background,
        dark: { backgroundColor: colors.dark.background },
      },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: PHOTOS_PERMISSION,
        cameraPermission: 'Lightstack uses the camera to take a photo for upload.',
        microphonePermission: false,
      },
    ],
    [
      'expo-media-library',
      {
        photosPermission: PHOTOS_PERMISSION,
        savePhotosPermission: 'Lightstack saves the photos that you take or download.',
        isAccessMediaLocationEnabled: true,
        granularPermissions: ['photo'],
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Lightstack uses your position to search near you and to place photos that you take in the app.',
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        locationFullAccuracyPermission: false,
        motionUsagePermission: false,
      },
    ],
    ['expo-file-system', { enableFileSharing: true, supportsOpeningDocumentsInPlace: true }],
    ['expo-secure-store', { faceIDPermission: false }],
    ['react-native-maps', { androidGoogleMapsApiKey: androidMapKey }],
    './modules/external-display/app.plugin.js',
  ],
};

export default withIosSourceMap(withOptionalCamera(withAsyncStorageLimit(config)));
