import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';

const APP_ID = 'org.offlinetrekking.companion';

const config: ExpoConfig = {
  name: 'Offline Trekking Companion',
  slug: 'offline-trekking-companion',
  version,
  scheme: 'trekcompanion',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/brand/icon.png',
  ios: { bundleIdentifier: APP_ID },
  android: {
    package: APP_ID,
    adaptiveIcon: { foregroundImage: './assets/brand/mark.png', backgroundColor: '#3D5020' },
  },
  web: { output: 'single', favicon: './assets/brand/icon.png' },
  plugins: [
    'expo-router',
    '@maplibre/maplibre-react-native',
    [
      'expo-splash-screen',
      { image: './assets/brand/mark.png', imageWidth: 260, backgroundColor: '#3D5020' },
    ],
  ],
};

export default config;
