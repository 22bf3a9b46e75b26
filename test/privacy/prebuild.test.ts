import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { join } from 'node:path';
import plist from '@expo/plist';
import { XMLParser } from 'fast-xml-parser';
import { CATALOGUE_ENTRIES } from '@core/analytics/catalogue';
import { PROJECT_ROOT } from '../../backend/paths';
import { scratchDir } from '../trek';

// Prebuild writes android/ and ios/ and may edit package.json, so it runs on a copy.
const copy = scratchDir();
const IOS_APP = 'ios/OfflineTrekkingCompanion';

const read = (path) => readFileSync(join(copy, path), 'utf8');
const xml = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  isArray: (name) => name === 'uses-permission',
});
const androidManifest = () => xml.parse(read('android/app/src/main/AndroidManifest.xml')).manifest;

function expo(command, ...args) {
  return execFileSync(
    process.execPath,
    [join(PROJECT_ROOT, 'node_modules/expo/bin', command), ...args],
    {
      cwd: copy,
      env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
      stdio: 'pipe',
      encoding: 'utf8',
    },
  );
}

/** The folders of the packages whose native code goes into the Android app. */
function linkedPackages() {
  const linked = (command) => JSON.parse(expo('autolinking', command, '-p', 'android', '--json'));
  return [
    ...linked('resolve').modules.flatMap(({ projects }) =>
      projects.map(({ sourceDir }) => sourceDir),
    ),
    ...Object.values(linked('react-native-config').dependencies).map(
      ({ platforms }) => platforms.android.sourceDir,
    ),
  ];
}

beforeAll(() => {
  for (const name of ['app.config.ts', 'package.json', 'plugins', 'assets/brand']) {
    cpSync(join(PROJECT_ROOT, name), join(copy, name), { recursive: true });
  }
  symlinkSync(join(PROJECT_ROOT, 'node_modules'), join(copy, 'node_modules'), 'junction');
  expo('cli', 'prebuild', '--no-install');
});
afterAll(() => rmSync(copy, { recursive: true }));

describe('Android', () => {
  test('nothing goes into a backup or to a new phone', () => {
    const { application } = androidManifest();
    expect(application['android:allowBackup']).toBe('false');
    const file = `android/app/src/main/res/${application['android:dataExtractionRules'].slice(1)}.xml`;
    const rules = xml.parse(read(file))['data-extraction-rules'];
    const domains = ['root', 'file', 'database', 'sharedpref', 'external'];
    const nothing = {
      exclude: expect.arrayContaining(domains.map((domain) => ({ domain, path: '.' }))),
    };
    expect(rules).toEqual({ 'cloud-backup': nothing, 'device-transfer': nothing });
  });

  test('with the libraries’ own manifests, the permissions are network and location', () => {
    const libraries = linkedPackages()
      .map((folder) => join(folder, 'src/main/AndroidManifest.xml'))
      .filter(existsSync)
      .map((file) => xml.parse(readFileSync(file, 'utf8')).manifest);
    const listed = [androidManifest(), ...libraries].flatMap(
      (manifest) => manifest['uses-permission'] ?? [],
    );
    const held = new Set(listed.map((entry) => entry['android:name']));
    for (const entry of listed)
      if (entry['tools:node'] === 'remove') held.delete(entry['android:name']);
    expect(libraries.length).toBeGreaterThan(5);
    expect([...held].sort()).toEqual([
      'android.permission.ACCESS_COARSE_LOCATION',
      'android.permission.ACCESS_FINE_LOCATION',
      'android.permission.ACCESS_NETWORK_STATE',
      'android.permission.INTERNET',
    ]);
  });

  test('a release has no plain HTTP, no over-the-air updates and no launcher link', () => {
    const { application } = androidManifest();
    expect(application['android:usesCleartextTraffic']).toBeUndefined();
    expect(application['meta-data']).toContainEqual({
      'android:name': 'expo.modules.updates.ENABLED',
      'android:value': 'false',
    });
    expect(JSON.stringify(application)).not.toContain('exp+');
  });
});

describe('iOS', () => {
  test('a release asks only for location while in use', () => {
    const info = plist.parse(read(`${IOS_APP}/Info.plist`));
    expect(
      Object.keys(info)
        .filter((key) => /Usage|Background|FileSharing/.test(key))
        .sort(),
    ).toEqual(['NSLocalNetworkUsageDescription', 'NSLocationWhenInUseUsageDescription']);
    // The development launcher's build step removes the first, which it knows by its wording.
    expect(info.NSLocalNetworkUsageDescription).toContain('Expo Dev Launcher');
    expect(read(`${IOS_APP}.xcodeproj/project.pbxproj`)).toContain(
      'Strip Local Network Keys for Release',
    );
    expect(info.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
  });

  test('there is no iCloud entitlement and no over-the-air update', () => {
    expect(plist.parse(read(`${IOS_APP}/OfflineTrekkingCompanion.entitlements`))).toEqual({});
    expect(plist.parse(read(`${IOS_APP}/Supporting/Expo.plist`)).EXUpdatesEnabled).toBe(false);
  });

  test('the privacy manifest declares the catalogue, unlinked and not for tracking', () => {
    const manifest = plist.parse(read(`${IOS_APP}/PrivacyInfo.xcprivacy`));
    const kinds = CATALOGUE_ENTRIES.map(([, { prop }]) =>
      prop?.name === 'outcome' ? 'OtherDiagnosticData' : 'ProductInteraction',
    );
    expect(manifest).toMatchObject({ NSPrivacyTracking: false, NSPrivacyTrackingDomains: [] });
    expect(new Set(manifest.NSPrivacyCollectedDataTypes)).toEqual(
      new Set(
        [...new Set(kinds)].map((kind) => ({
          NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${kind}`,
          NSPrivacyCollectedDataTypeLinked: false,
          NSPrivacyCollectedDataTypeTracking: false,
          NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAnalytics'],
        })),
      ),
    );
    expect(read(`${IOS_APP}.xcodeproj/project.pbxproj`)).toContain(
      'PrivacyInfo.xcprivacy in Resources',
    );
  });

  test('the map library’s default style is looked for on the phone, not on its demo server', () => {
    expect(plist.parse(read(`${IOS_APP}/Info.plist`)).MLNTileServerBaseURL).toMatch(/^file:\/\/\//);
  });

  test('the map library has its Podfile hook', () => {
    expect(read('ios/Podfile')).toContain('$MLRN.post_install');
  });
});
