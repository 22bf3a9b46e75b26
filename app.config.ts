import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';

const APP_ID = 'org.offlinetrekking.companion';

const androidPermissions = (...names: string[]): string[] =>
  names.map((name) => `android.permission.${name}`);

// The usage catalogue holds two kinds of thing: features used, and how transfers and imports ended.
const COLLECTED_DATA = ['ProductInteraction', 'OtherDiagnosticData'];

// What React Native and the libraries call, with Apple's reason codes.
const ACCESSED_APIS = {
  // To show the free space, and to check it before a download.
  DiskSpace: ['85F4.1', 'E174.1'],
  // Of the app's own files, and of a GPX file that the user picked.
  FileTimestamp: ['C617.1', '3B52.1'],
  SystemBootTime: ['35F9.1'],
  UserDefaults: ['CA92.1'],
};

const config: ExpoConfig = {
  name: 'Offline Trekking Companion',
  slug: 'offline-trekking-companion',
  version,
  scheme: 'trekcompanion',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/brand/icon.png',
  updates: { enabled: false },
  ios: {
    bundleIdentifier: APP_ID,
    // Each new map view asks this address for a default style before it is given ours. Left
    // unset, the address is MapLibre's demo server.
    infoPlist: { MLNTileServerBaseURL: 'file:///no-tile-server' },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: COLLECTED_DATA.map((kind) => ({
        NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${kind}`,
        NSPrivacyCollectedDataTypeLinked: false,
        NSPrivacyCollectedDataTypeTracking: false,
        NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAnalytics'],
      })),
      NSPrivacyAccessedAPITypes: Object.entries(ACCESSED_APIS).map(([category, reasons]) => ({
        NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
        NSPrivacyAccessedAPITypeReasons: reasons,
      })),
    },
  },
  android: {
    package: APP_ID,
    allowBackup: false,
    permissions: androidPermissions(
      'INTERNET',
      'ACCESS_NETWORK_STATE',
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
    ),
    // Added by Expo's template and by libraries, for features that the app does not use.
    blockedPermissions: androidPermissions(
      'READ_EXTERNAL_STORAGE',
      'WRITE_EXTERNAL_STORAGE',
      'SYSTEM_ALERT_WINDOW',
      'VIBRATE',
      'ACCESS_WIFI_STATE',
    ),
    adaptiveIcon: { foregroundImage: './assets/brand/mark.png', backgroundColor: '#3D5020' },
  },
  web: { output: 'single', favicon: './assets/brand/icon.png' },
  plugins: [
    ['expo-router', { sitemap: false }],
    '@maplibre/maplibre-react-native',
    './plugins/withNoDeviceTransfer.ts',
    // The launcher is compiled into debug builds only, but its link scheme would reach a release.
    ['expo-dev-client', { addGeneratedScheme: false }],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Shows where you are on the map, and gives your altitude for the journal and your position for a rescue call. The app never sends it anywhere.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      'expo-splash-screen',
      { image: './assets/brand/mark.png', imageWidth: 260, backgroundColor: '#3D5020' },
    ],
  ],
};

export default config;
