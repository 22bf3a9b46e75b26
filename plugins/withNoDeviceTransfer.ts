import {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  XML,
  type ConfigPlugin,
} from 'expo/config-plugins';
import { join } from 'node:path';

const RULES_NAME = 'keep_on_device';
const APP_DOMAINS = ['root', 'file', 'database', 'sharedpref'];
const DOMAINS = [...APP_DOMAINS, ...APP_DOMAINS.map((domain) => `device_${domain}`), 'external'];
const EVERYTHING = { exclude: DOMAINS.map((domain) => ({ $: { domain, path: '.' } })) };

/** From Android 12, `allowBackup: false` stops cloud backup but not transfer to a new phone. */
const withNoDeviceTransfer: ConfigPlugin = (config) => {
  const withRulesFile = withDangerousMod(config, [
    'android',
    async (mod) => {
      await XML.writeXMLAsync({
        path: join(mod.modRequest.platformProjectRoot, `app/src/main/res/xml/${RULES_NAME}.xml`),
        xml: {
          'data-extraction-rules': { 'cloud-backup': EVERYTHING, 'device-transfer': EVERYTHING },
        },
      });
      return mod;
    },
  ]);
  return withAndroidManifest(withRulesFile, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.$['android:dataExtractionRules'] = `@xml/${RULES_NAME}`;
    return mod;
  });
};

export default withNoDeviceTransfer;
